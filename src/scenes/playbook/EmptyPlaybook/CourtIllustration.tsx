import {useMemo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PlayThumbnail} from 'components/PlayThumbnail';
import {clamp} from 'domain/geometry';
import {buildPatternPlay, PATTERNS} from 'domain/patterns';
import {createStylesHook, shadows, spacing} from 'theme';

/** The height of the header, texts, buttons and tab bar, which the picture must leave free. */
const RESERVED_HEIGHT_DP = 440;

function PatternThumbnail({
  patternId,
  width,
}: {
  patternId: string;
  width: number;
}): ReactElement | undefined {
  const [play] = useMemo(
    () =>
      PATTERNS.filter(({id}) => id === patternId).map(pattern =>
        buildPatternPlay(pattern),
      ),
    [patternId],
  );
  return play && <PlayThumbnail play={play} width={width} />;
}

/** One pattern of each sport, as three overlapping cards. */
export function CourtIllustration(): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const width = clamp(
    Math.min((window.height - RESERVED_HEIGHT_DP) / 2.4, window.width / 2.9),
    48,
    170,
  );
  const getSideTransform = (direction: number) => ({
    transform: [
      {translateX: direction * width * 0.68},
      {translateY: width * 0.1},
      {rotate: `${direction * 11}deg`},
    ],
  });
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.card, styles.sideCard, getSideTransform(-1)]}>
        <PatternThumbnail patternId="padel-lob-take-net" width={width * 0.82} />
      </View>
      <View style={[styles.card, styles.sideCard, getSideTransform(1)]}>
        <PatternThumbnail patternId="third-shot-drop" width={width * 0.82} />
      </View>
      <View style={styles.card}>
        <PatternThumbnail patternId="serve-plus-one-wide" width={width} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.sm,
    },
    card: {
      padding: 3,
      borderRadius: 20,
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
    sideCard: {position: 'absolute'},
  }),
);
