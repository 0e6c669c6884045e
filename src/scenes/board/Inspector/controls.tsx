import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {formatSeconds} from 'domain/playback/clock';
import {clamp} from 'domain/geometry';
import {translate} from 'i18n';
import {useStyles} from './styles';

/** The inspector has the playback bar's fixed height. */
export const MAX_FONT_SCALE = 1.2;

const TIME_STEP_MS = 100;

export function Heading({
  title,
  hint,
}: {
  title: string;
  hint: string;
}): ReactElement {
  const styles = useStyles();
  const textProps = {numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE};
  return (
    <View style={styles.heading}>
      <Text variant="subheading" {...textProps}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" {...textProps}>
        {hint}
      </Text>
    </View>
  );
}

interface TimeStepperProps {
  valueMs: number;
  minMs: number;
  maxMs: number;
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (valueMs: number) => void;
}

/** Steps through whole tenths of a second. */
export function TimeStepper({
  valueMs,
  minMs,
  maxMs,
  decreaseLabel,
  increaseLabel,
  onChange,
}: TimeStepperProps): ReactElement {
  const styles = useStyles();
  const changeBy = (stepCount: number) => {
    const steps = Math.round(valueMs / TIME_STEP_MS) + stepCount;
    onChange(clamp(steps * TIME_STEP_MS, minMs, maxMs));
  };
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        iconSize={18}
        label={decreaseLabel}
        disabled={valueMs <= minMs}
        onPress={() => changeBy(-1)}
      />
      <Text
        aria-live="polite"
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.stepperValue}>
        {translate('board.inspector.seconds', {
          seconds: formatSeconds(valueMs),
        })}
      </Text>
      <IconButton
        icon="plus"
        iconSize={18}
        label={increaseLabel}
        disabled={valueMs >= maxMs}
        onPress={() => changeBy(1)}
      />
    </View>
  );
}

interface ActionChipProps {
  label: string;
  /** Shown instead of `label`. */
  text?: string;
  /** Shown instead of any text, where the row is too narrow for it. */
  icon?: IconName;
  /** Makes the chip a switch. */
  isOn?: boolean;
  onPress: () => void;
}

export function ActionChip({
  label,
  text = label,
  icon,
  isOn,
  onPress,
}: ActionChipProps): ReactElement {
  const styles = useStyles();
  const color = isOn ? 'onSelection' : 'text';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      label={label}
      onPress={onPress}
      style={[styles.chip, isOn && styles.selectedChip]}>
      {icon ? (
        <Icon name={icon} size={22} color={color} />
      ) : (
        <Text
          variant="bodyStrong"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.chipLabel}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

interface TextButtonProps {
  label: string;
  text: string;
  onPress: () => void;
}

/** Looks like a field, and opens the real one above the keyboard. */
export function TextButton({text, ...props}: TextButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.textButton}>
      <Text
        variant="bodyStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.fill}>
        {text}
      </Text>
      <Icon name="pencil-outline" size={20} color="textSecondary" />
    </Touchable>
  );
}
