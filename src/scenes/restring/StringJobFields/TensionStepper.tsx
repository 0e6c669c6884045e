import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View} from 'react-native';
import {parseDecimal} from 'domain/bag/parseDecimal';
import type {TensionUnit} from 'domain/bag/schema';
import {stepTension} from 'domain/bag/tension';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useFieldStyles, type TextInputHandle} from 'components/TextField';
import {translate} from 'i18n';
import {useServices} from 'services/ServicesContext';
import {useTheme} from 'theme';
import {useStyles} from './styles';

const MAX_TEXT_LENGTH = 6;
/** The longest text that fits at the full font size, such as "52.5". */
const MAX_SHORT_TEXT_LENGTH = 4;

interface TensionStepperProps {
  label: string;
  hasVisibleLabel: boolean;
  /** The text as typed, so that "52." and "23,5" survive a render. */
  value: string;
  /** The text that applies while `value` is empty. */
  inheritedValue: string;
  unit: TensionUnit;
  isInvalid: boolean;
  onChange: (value: string) => void;
  ref: Ref<TextInputHandle>;
}

export function TensionStepper({
  label,
  hasVisibleLabel,
  value,
  inheritedValue,
  unit,
  isInvalid,
  onChange,
  ref,
}: TensionStepperProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const theme = useTheme();
  const {haptics} = useServices();
  const [isFocused, setIsFocused] = useState(false);
  const name = label.toLowerCase();

  const applyStep = (direction: 1 | -1): void => {
    const tension = parseDecimal(value || inheritedValue);
    haptics.trigger('select');
    onChange(String(stepTension(tension, unit, direction)));
  };

  return (
    <View
      style={[
        fieldStyles.box,
        styles.stepper,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}>
      {hasVisibleLabel && (
        <Text
          aria-hidden
          variant="label"
          color="textSecondary"
          style={styles.stepperLabel}>
          {label}
        </Text>
      )}
      <IconButton
        icon="minus"
        iconSize={20}
        label={translate('bag.job.decrease', {name})}
        onPress={() => applyStep(-1)}
      />
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        placeholder={inheritedValue || unit}
        placeholderTextColor={theme.colors.textSecondary}
        inputMode="decimal"
        keyboardAppearance={theme.name}
        returnKeyType="done"
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={1.2}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.tensionInput,
          !value && styles.emptyTensionInput,
          (value || inheritedValue).length > MAX_SHORT_TEXT_LENGTH &&
            styles.longTensionInput,
        ]}
      />
      <IconButton
        icon="plus"
        iconSize={20}
        label={translate('bag.job.increase', {name})}
        onPress={() => applyStep(1)}
      />
    </View>
  );
}
