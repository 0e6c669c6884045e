import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {createStylesHook, gradients, radii} from 'theme';

interface CardProps extends ViewProps {
  /** `panel` is the dark green feature surface; its content uses the `onDark` colours. */
  variant?: 'card' | 'panel';
}

export function Card({
  variant = 'card',
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useCardStyles();
  return <View {...props} style={[styles[variant], style]} />;
}

/** Exported for controls that look like a card. */
export const useCardStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    card: {
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    panel: {
      borderRadius: radii.card,
      backgroundColor: colors.panelStart,
      backgroundImage: gradients.panel,
    },
  }),
);
