import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTheme} from 'theme';
import type {DatePickerProps} from '../DatePicker';

const DATE_FORMAT = 'YYYY-MM-DD';

/** The pickers work with instants and keep the time of day, so noon stays clear of both limits. */
function getPickerDates(value: string, maximumDate: string) {
  return {
    value: dayjs(value).hour(12).toDate(),
    maximumDate: dayjs(maximumDate).endOf('day').toDate(),
  };
}

/** The inline calendar of iOS. */
export function InlineDatePicker({
  label,
  value,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const theme = useTheme();
  return (
    <DateTimePicker
      {...getPickerDates(value, maximumDate)}
      mode="date"
      display="inline"
      accessibilityLabel={label}
      accentColor={theme.colors.link}
      themeVariant={theme.name}
      onValueChange={(_event, date) =>
        onChange(dayjs(date).format(DATE_FORMAT))
      }
    />
  );
}

/**
 * The dialog of Android, opened once per mount. The library's component would open it again, and
 * reset the selection, whenever a callback prop changed.
 */
export function DialogDatePicker({
  value,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): null {
  const handleDismiss = useEffectEvent(onDismiss);
  const handleChoice = useEffectEvent((date: Date) => {
    onChange(dayjs(date).format(DATE_FORMAT));
    onDismiss();
  });
  const getInitialDates = useEffectEvent(() =>
    getPickerDates(value, maximumDate),
  );

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode: 'date',
      onValueChange: (_event, date) => handleChoice(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
