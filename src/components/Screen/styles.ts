import {StyleSheet} from 'react-native';
import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({screen: {flex: 1, backgroundColor: colors.background}}),
);
