import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ComponentProps} from 'react';
import {useTheme, type ColorName} from 'theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the accessible name. */
export const Icon = memo(({name, size = 24, color = 'text'}: IconProps) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});
