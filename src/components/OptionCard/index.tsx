import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCardStyles} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {createStylesHook, radii, spacing, TOUCH_TARGET_DP} from 'theme';

interface OptionCardProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  description?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** One action of a sheet: an icon, a label and a line that explains it. */
export function OptionCard({
  icon,
  description,
  trailing,
  style,
  ...props
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  return (
    <Touchable
      accessibilityHint={description}
      {...props}
      style={[cardStyles.card, styles.row, style]}>
      <View style={styles.iconCircle}>
        <Icon name={icon} />
      </View>
      <View style={styles.texts}>
        <Text variant="subheading">{props.label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing ?? <Icon name="chevron-right" />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
    iconCircle: {
      width: TOUCH_TARGET_DP,
      height: TOUCH_TARGET_DP,
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.control,
    },
    texts: {flex: 1},
  }),
);
