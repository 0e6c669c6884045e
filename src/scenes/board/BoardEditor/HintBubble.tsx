import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import type {Rect} from 'drawing/viewport';
import {translate} from 'i18n';
import {COMPACT_MAX_FONT_SCALE} from 'theme';
import {useStyles} from './styles';
import type {Hint} from './useHints';

interface HintBubbleProps {
  hint: Hint;
  /** The area between the rails. */
  area: Rect;
}

/** Lies just beyond the net, where little is placed, and lets touches through. */
export function HintBubble({hint, area}: HintBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.hintArea, {left: area.x, width: area.width}]}>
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
