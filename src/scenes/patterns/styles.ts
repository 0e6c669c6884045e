import {StyleSheet} from 'react-native';
import {spacing} from 'theme';
import {CARD_MARGIN_DP} from './PatternCard/styles';

/** With a card's own margin, this makes the screen margin. */
export const LIST_PADDING_DP = spacing.lg - CARD_MARGIN_DP;

export const styles = StyleSheet.create({
  filter: {paddingBottom: spacing.sm},
  sectionTitle: {
    paddingHorizontal: CARD_MARGIN_DP,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
