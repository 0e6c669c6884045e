import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useAnnouncement} from 'components/useAnnouncement';
import {createStylesHook, radii, spacing} from 'theme';

interface ResultHeadingProps {
  title: string;
  details: string;
}

export function ResultHeading({
  title,
  details,
}: ResultHeadingProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.row}>
      <View style={styles.checkCircle}>
        <Icon name="check-bold" size={20} color="onAccent" />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.xs,
    },
    checkCircle: {
      padding: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
    texts: {flex: 1},
  }),
);
