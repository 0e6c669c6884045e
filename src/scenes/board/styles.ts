import {StyleSheet} from 'react-native';
import {createStylesHook} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    fill: {flex: 1},
    row: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
    panel: {borderRightWidth: 1, borderRightColor: colors.border},
  }),
);
