import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {useTheme, type ColorName} from 'theme';
import {useStyles} from './styles';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tonal: 'text',
  strong: 'onSelection',
  danger: 'onDanger',
  link: 'link',
  dangerLink: 'danger',
  onDark: 'onDark',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  style,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], style]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={size === 'large' ? 22 : 18} color={color} />
      )}
      <Text
        variant={size === 'large' ? 'subheading' : 'bodyStrong'}
        color={color}
        style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}
