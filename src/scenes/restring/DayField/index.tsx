import {useState, type ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';
import {countDays, formatDay} from 'domain/bag/calendarDay';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {FieldError, useFieldStyles} from 'components/TextField';
import {TEXT_INSET_DP} from 'components/TextField/styles';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {useToday} from 'scenes/bag/useToday';
import {useServices} from 'services/ServicesContext';

function formatRelativeDay(day: string, today: string): string {
  switch (countDays(day, today)) {
    case 0:
      return translate('bag.day.today');
    case 1:
      return translate('bag.day.yesterday');
    default:
      return formatDay(day, today);
  }
}

interface DayFieldProps {
  /** The path of a calendar day in the enclosing form. */
  name: string;
  label: string;
  latestDay: string;
}

export function DayField({
  name,
  label,
  latestDay,
}: DayFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const {DatePicker} = useServices();
  const today = useToday();
  const {field, fieldState} = useController<Record<string, string>>({name});
  const {trigger} = useFormContext();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayText = formatRelativeDay(field.value, today);
  return (
    <View>
      <Touchable
        label={`${label}, ${dayText}`}
        aria-expanded={isPickerOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(!isPickerOpen);
        }}
        style={[
          fieldStyles.box,
          isPickerOpen && fieldStyles.focused,
          fieldState.invalid && fieldStyles.invalid,
        ]}>
        <View style={styles.texts}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="subheading">{dayText}</Text>
        </View>
        <Icon name={isPickerOpen ? 'chevron-up' : 'calendar-blank-outline'} />
      </Touchable>
      <FieldError message={fieldState.error?.message} />
      {isPickerOpen && (
        <DatePicker
          label={label}
          value={field.value}
          maximumDate={latestDay}
          onChange={day => {
            field.onChange(day);
            // At once, because the field may have scrolled out of view by the time of saving.
            void trigger(name);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1, gap: 1, paddingLeft: TEXT_INSET_DP, paddingVertical: 7},
});
