import {StyleSheet} from 'react-native';
import {SURFACE_ASPECT_RATIO} from 'domain/court';
import {createStylesHook, radii, spacing} from 'theme';

export const THUMBNAIL_WIDTH_DP = 54;

export const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    cell: {
      marginHorizontal: 5,
      marginBottom: 10,
      borderRadius: radii.card,
      overflow: 'hidden',
    },
    activeCard: {borderWidth: 2, borderColor: colors.selection},
    body: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: 10,
    },
    pressedBody: {borderRadius: radii.card, backgroundColor: colors.background},
    activeBody: {padding: 9},
    thumbnail: {
      width: THUMBNAIL_WIDTH_DP,
      height: THUMBNAIL_WIDTH_DP / SURFACE_ASPECT_RATIO,
      borderRadius: spacing.sm,
      backgroundColor: colors.control,
    },
    hidden: {opacity: 0},
    texts: {flex: 1},
    title: {marginRight: 28},
    details: {flexDirection: 'row', gap: spacing.xs},
    situation: {flexShrink: 1},
    tags: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 6,
      marginTop: spacing.sm,
    },
    moreButton: {position: 'absolute', top: 0, right: 0},
    deleteAction: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.xs,
      margin: 1,
      paddingRight: spacing.xl,
      borderRadius: radii.card,
      backgroundColor: colors.danger,
    },
  }),
);
