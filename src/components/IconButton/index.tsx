import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {radii, TOUCH_TARGET_DP, type ColorName} from 'theme';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  color,
  iconSize,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_DP,
    height: TOUCH_TARGET_DP,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
