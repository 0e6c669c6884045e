import type {ReactElement} from 'react';
import type {DatePickerProps} from 'services/DatePicker';
import {radii, spacing, TOUCH_TARGET_DP, typography, useTheme} from 'theme';

/** The browser's date input, shown inline as the calendar is on iOS. */
export function DatePicker({
  label,
  value,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const {name, colors} = useTheme();
  const style = {
    height: TOUCH_TARGET_DP,
    marginTop: spacing.sm,
    padding: `0 ${spacing.md}px`,
    border: 'none',
    borderRadius: radii.field,
    backgroundColor: colors.control,
    color: colors.text,
    colorScheme: name,
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
  };
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      max={maximumDate}
      onChange={({target}) => {
        // The value is empty while a date is partly typed.
        if (target.value !== '') {
          onChange(target.value);
        }
      }}
      style={style}
    />
  );
}
