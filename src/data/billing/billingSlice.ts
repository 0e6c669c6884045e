import {createSlice} from '@reduxjs/toolkit';
import {settingsChanged} from 'data/settings/settingsSlice';

/** Not persisted: the stores report no declined purchase, so a stored flag could stay for good. */
const initialState = {isPurchasePending: false};

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    purchaseDeferred(state) {
      state.isPurchasePending = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(settingsChanged, (state, {payload}) => {
      if (payload.isPro) {
        state.isPurchasePending = false;
      }
    }),
  selectors: {selectIsPurchasePending: billing => billing.isPurchasePending},
});

export const {purchaseDeferred} = billingSlice.actions;
export const {selectIsPurchasePending} = billingSlice.selectors;
