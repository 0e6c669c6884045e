import type {ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import type {Playback} from 'components/playback/usePlayback';
import {usePlayheadOrder} from 'components/playback/usePlayheadOrder';
import {Text} from 'components/Text';
import {formatSeconds} from 'domain/playback/clock';
import {getStepCaption} from 'drawing/scrubber';
import {translate} from 'i18n';
import {getStepName} from './stepText';
import {useStyles} from './styles';

/** A text input is the only core view whose text the UI thread can set. */
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** The readout's box is fixed, and the scrubber gives the same facts to a screen reader. */
const MAX_FONT_SCALE = 1.05;

/** Names the step under the playhead, which a long play's narrow segments cannot do. */
function StepCaption({playback}: {playback: Playback}) {
  const order = usePlayheadOrder(playback);
  return (
    <Text
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {getStepCaption(order, getStepName(playback.timeline.steps[order]))}
    </Text>
  );
}

export function Readout({playback}: {playback: Playback}): ReactElement {
  const styles = useStyles();
  const {timeMs} = playback;
  const {durationMs} = playback.timeline;
  const suffix = translate('playback.durationSuffix', {
    seconds: formatSeconds(durationMs),
  });
  const text = useDerivedValue(
    () => formatSeconds(Math.min(timeMs.get(), durationMs)) + suffix,
  );
  const animatedProps = useAnimatedProps(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));
  return (
    <View aria-hidden style={styles.readout}>
      <AnimatedTextInput
        testID="playback-time"
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        animatedProps={animatedProps}
        style={styles.time}
      />
      {playback.status !== 'stopped' && <StepCaption playback={playback} />}
    </View>
  );
}
