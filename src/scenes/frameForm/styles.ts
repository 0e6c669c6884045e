import {StyleSheet} from 'react-native';
import {CONTENT_MAX_WIDTH_DP, spacing} from 'theme';

export const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  fields: {gap: spacing.md, paddingVertical: spacing.sm},
  hint: {marginTop: -spacing.sm, marginHorizontal: spacing.xs},
  sectionTitle: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  sectionTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  specs: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  spec: {flexGrow: 1, flexBasis: 112},
  unit: {alignSelf: 'flex-end', marginBottom: spacing.sm},
  footer: {paddingTop: spacing.sm},
});
