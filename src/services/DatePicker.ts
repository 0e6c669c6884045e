import type {ComponentType} from 'react';

/** Dates are local calendar days, formatted as `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  value: string;
  maximumDate: string;
  onChange: (date: string) => void;
  /** Called when the platform's dialog closes, with or without a choice. */
  onDismiss: () => void;
}

/** Visible while mounted: an inline calendar on iOS and a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
