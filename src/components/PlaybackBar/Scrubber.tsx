import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Playback} from 'components/playback/usePlayback';
import {usePlayheadOrder} from 'components/playback/usePlayheadOrder';
import {useAnnouncement} from 'components/useAnnouncement';
import {translate} from 'i18n';
import {ScrubberTrack} from './ScrubberTrack';
import {describeStep} from './stepText';
import {useStyles} from './styles';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** `playback` must have at least one step. A screen reader adjusts it step by step. */
export function Scrubber({playback}: {playback: Playback}): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const {play, timeline, status} = playback;
  const order = usePlayheadOrder(playback);
  const description = describeStep(play, timeline.steps, order);
  const isStopped = status === 'stopped';

  useAnnouncement(isStopped ? undefined : description);

  return (
    <View
      accessible
      role="slider"
      aria-label={translate('playback.position')}
      aria-valuemin={0}
      aria-valuemax={timeline.steps.length}
      aria-valuenow={isStopped ? 0 : order + 1}
      aria-valuetext={description}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        nativeEvent.actionName === 'increment'
          ? playback.goToNextShot()
          : playback.goToPreviousShot()
      }
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={styles.slider}>
      {width > 0 && <ScrubberTrack playback={playback} width={width} />}
    </View>
  );
}
