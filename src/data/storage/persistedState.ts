import type {RootState} from 'data/rootReducer';

export const PERSISTED_SLICES = [
  'plays',
  'bag',
  'narrations',
  'settings',
] as const;

export type PersistedState = Pick<RootState, (typeof PERSISTED_SLICES)[number]>;
