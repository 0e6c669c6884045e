import {StyleSheet} from 'react-native';
import {createStylesHook, radii, spacing, typography} from 'theme';

export const TEXT_INSET_DP = 14;

export const useFieldStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    box: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: TEXT_INSET_DP,
      borderRadius: radii.field + 2,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    focused: {borderColor: colors.text},
    invalid: {borderColor: colors.danger},
    // The label lies over the input, so that a tap anywhere in the box focuses it.
    label: {
      position: 'absolute',
      top: spacing.sm,
      left: TEXT_INSET_DP,
      right: TEXT_INSET_DP,
      pointerEvents: 'none',
    },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingTop: spacing.xl,
      paddingBottom: 6,
      paddingLeft: TEXT_INSET_DP,
      paddingRight: 0,
      fontFamily: typography.caption.fontFamily,
      fontSize: typography.subheading.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multilineInput: {minHeight: 96, textAlignVertical: 'top'},
    error: {marginTop: spacing.xs, marginHorizontal: spacing.xs},
  }),
);
