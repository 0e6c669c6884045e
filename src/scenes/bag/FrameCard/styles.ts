import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

/** Half the gap between two cards. */
export const CARD_MARGIN_DP = spacing.md / 2;

export const styles = StyleSheet.create({
  card: {flexGrow: 1, margin: CARD_MARGIN_DP},
  summary: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    padding: spacing.md + 2,
    paddingBottom: spacing.md,
  },
  texts: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  name: {flex: 1},
  tensionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
  action: {flexGrow: 1, paddingHorizontal: spacing.xs},
});
