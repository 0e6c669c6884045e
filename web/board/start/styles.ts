import {StyleSheet} from 'react-native';
import {CONTENT_MAX_WIDTH_DP, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  columns: {
    maxWidth: 1080,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xxl,
    marginVertical: 'auto',
  },
  column: {flex: 1},
  choices: {gap: spacing.md},
  introMessage: {maxWidth: 280},
  example: {marginTop: spacing.md},
  intro: {gap: spacing.xs, padding: spacing.xl},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  sectionTitle: {marginTop: spacing.sm},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  gridCell: {flexGrow: 1, flexBasis: 280},
  draftCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
  },
  draftBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  draftTexts: {flex: 1},
});
