import {StyleSheet} from 'react-native';
import {createStylesHook, radii, spacing} from 'theme';

const BAR_HEIGHT_DP = 6;

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      paddingBottom: spacing.sm,
    },
    footer: {marginTop: spacing.md},
    cell: {
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      paddingBottom: spacing.xs,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    row: {paddingVertical: spacing.md},
    divided: {borderBottomWidth: 1, borderColor: colors.border},
    rowHeader: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
    rowTitle: {flex: 1},
    bar: {
      minWidth: BAR_HEIGHT_DP,
      height: BAR_HEIGHT_DP,
      marginTop: spacing.sm,
      borderRadius: BAR_HEIGHT_DP / 2,
    },
  }),
);
