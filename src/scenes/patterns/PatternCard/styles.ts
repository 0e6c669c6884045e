import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const CARD_MARGIN_DP = 5;
const CARD_PADDING_DP = 7;
const CARD_BORDER_DP = 1;

/** From the edge of a grid column to the thumbnail. */
export const THUMBNAIL_INSET_DP =
  CARD_MARGIN_DP + CARD_BORDER_DP + CARD_PADDING_DP;

export const styles = StyleSheet.create({
  card: {flexGrow: 1, margin: CARD_MARGIN_DP, padding: CARD_PADDING_DP},
  texts: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
