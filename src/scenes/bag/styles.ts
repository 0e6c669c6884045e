import {StyleSheet} from 'react-native';
import {spacing} from 'theme';
import {CARD_MARGIN_DP} from './FrameCard/styles';

export const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.lg - CARD_MARGIN_DP,
    paddingBottom: spacing.lg,
  },
});
