import {
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {Text} from 'components/Text';
import {useAnnouncement} from 'components/useAnnouncement';
import {useTheme} from 'theme';
import {useFieldStyles} from './styles';

export {useFieldStyles};

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** Shown after the text, such as a unit. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputHandle>;
}

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  const styles = useFieldStyles();
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <Text role="alert" variant="caption" color="danger" style={styles.error}>
      {message}
    </Text>
  );
}

export function TextField({
  label,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.colors.textSecondary}
          keyboardAppearance={theme.name}
          // iOS keeps the caret clear of the keyboard only when the enclosing view scrolls.
          scrollEnabled={props.multiline ? false : undefined}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput]}
        />
        <Text
          aria-hidden
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}>
          {label}
        </Text>
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}
