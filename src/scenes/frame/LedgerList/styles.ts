import {StyleSheet} from 'react-native';
import {createStylesHook, radii, spacing} from 'theme';

const BAR_HEIGHT_DP = 6;

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      paddingBottom: spacing.sm,
    },
    footer: {marginTop: spacing.md},
    // The padding matches the first cell's border: the list leaves a gap after a cell 1 dp shorter.
    cell: {
      paddingTop: 1,
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    first: {
      paddingTop: 0,
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    row: {paddingVertical: spacing.md},
    divided: {borderBottomWidth: 1, borderColor: colors.border},
    rowHeader: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
    },
    rowDay: {marginTop: 2},
    rowTitle: {flex: 1},
    bar: {
      minWidth: BAR_HEIGHT_DP,
      height: BAR_HEIGHT_DP,
      marginTop: spacing.sm,
      borderRadius: BAR_HEIGHT_DP / 2,
    },
  }),
);
