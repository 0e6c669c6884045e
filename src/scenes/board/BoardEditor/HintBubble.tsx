import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {convertFromMeters, COURT_DIMENSIONS} from 'domain/court';
import {projectPoint, type Rect} from 'drawing/viewport';
import {translate} from 'i18n';
import {COMPACT_MAX_FONT_SCALE} from 'theme';
import type {BoardSnapshot} from '../gestures/snapshot';
import {useStyles} from './styles';
import type {Hint} from './useHints';

interface HintBubbleProps {
  hint: Hint;
  /** The area between the rails. */
  area: Rect;
  snapshot: BoardSnapshot;
}

/** The bubble with its margin, and a player who stands behind the far baseline. */
const MIN_RUN_OFF_DP = 84;

function fitsAboveCourt({play, viewport}: BoardSnapshot): boolean {
  const {courtLength} = COURT_DIMENSIONS[play.sport];
  const baseline = convertFromMeters(play.sport, {x: 0, y: -courtLength / 2});
  return projectPoint(viewport, baseline).y >= MIN_RUN_OFF_DP;
}

/** Lies just beyond the net, or above a court with paths if there is room. It lets touches through. */
export function HintBubble({
  hint,
  area,
  snapshot,
}: HintBubbleProps): ReactElement {
  const styles = useStyles();
  const isAboveCourt =
    snapshot.play.paths.length > 0 && fitsAboveCourt(snapshot);
  return (
    <View
      style={[
        styles.hintArea,
        isAboveCourt ? styles.hintAboveCourt : styles.hintBeyondNet,
        {left: area.x, width: area.width},
      ]}>
      <View role="status" style={styles.hint}>
        <Text
          variant="captionStrong"
          color="accent"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.hintText}>
          {translate(`board.hints.${hint}.title`)}
        </Text>
        <Text
          variant="label"
          color="onDarkSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.hintText}>
          {translate(`board.hints.${hint}.detail`)}
        </Text>
      </View>
    </View>
  );
}
