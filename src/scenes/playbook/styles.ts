import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  floatingButton: {position: 'absolute', right: spacing.lg, bottom: spacing.lg},
});
