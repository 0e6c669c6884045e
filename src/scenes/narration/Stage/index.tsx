import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import type {Play} from 'domain/play/types';
import type {Schedule} from 'drawing/export/schedule';
import {VIDEO_SIZE} from 'drawing/export/videoLayout';
import {useTitleCardContent} from 'scenes/share/useTitleCardContent';
import {VideoPreview} from 'scenes/share/VideoPreview';
import {useStyles} from '../styles';

interface StageProps {
  play: Play;
  schedule: Schedule;
  startedAtMs: number | null;
  countdownSeconds: number | null;
}

/** Shows the video as large as its container allows. */
export function Stage({
  play,
  schedule,
  startedAtMs,
  countdownSeconds,
}: StageProps): ReactElement {
  const styles = useStyles();
  const content = useTitleCardContent(play);
  const [size, setSize] = useState({width: 0, height: 0});
  const width = Math.min(
    size.width,
    (size.height * VIDEO_SIZE.width) / VIDEO_SIZE.height,
  );
  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.stage}>
      <View style={styles.centered}>
        <View>
          {width > 0 && (
            <VideoPreview
              content={content}
              schedule={schedule}
              startedAtMs={startedAtMs}
              width={width}
            />
          )}
          {countdownSeconds !== null && (
            <View style={[styles.centered, styles.countdownScrim]}>
              <View
                role="timer"
                aria-live="assertive"
                style={styles.countdownCircle}>
                <Text
                  variant="display"
                  color="onAccent"
                  maxFontSizeMultiplier={1}
                  style={styles.countdownNumber}>
                  {countdownSeconds}
                </Text>
              </View>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
