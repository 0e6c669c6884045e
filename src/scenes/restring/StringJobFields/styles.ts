import {StyleSheet} from 'react-native';
import {TEXT_INSET_DP} from 'components/TextField/styles';
import {createStylesHook, spacing, typography} from 'theme';

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
    column: {gap: spacing.xs},
    name: {flex: 1},
    stepperLabel: {flex: 1, paddingLeft: TEXT_INSET_DP},
    stepper: {paddingRight: 0},
    tensionInput: {
      width: 52,
      alignSelf: 'stretch',
      padding: 0,
      textAlign: 'center',
      fontFamily: typography.heading.fontFamily,
      fontSize: typography.heading.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    emptyTensionInput: {fontFamily: typography.body.fontFamily},
    longTensionInput: {fontSize: typography.body.fontSize},
    suggestions: {gap: spacing.sm, paddingTop: spacing.sm},
  }),
);
