import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {DisplayListView} from 'components/DisplayListView';
import {PlayStage} from 'components/PlayStage';
import {buildTimeline} from 'domain/playback/timeline';
import {getCourtColors} from 'drawing/colors';
import {layOutCues} from 'drawing/cueLayout';
import {getPlayTimeAt, type Schedule} from 'drawing/export/schedule';
import {
  getVideoViewport,
  VIDEO_SIZE,
  VIDEO_THEME,
} from 'drawing/export/videoLayout';
import {drawTitleCard, type TitleCardContent} from 'drawing/titleCard';
import {translate} from 'i18n';
import {lightTheme, radii, ThemeContext} from 'theme';
import {useVideoTime} from './useVideoTime';

interface VideoPreviewProps {
  content: TitleCardContent;
  schedule: Schedule;
  /** The epoch time of video time 0. While it is null, the title card stands still. */
  startedAtMs: number | null;
  isLooping?: boolean;
  width: number;
}

/** Shows what an export of `schedule` shows. */
export const VideoPreview = memo(function VideoPreviewView({
  content,
  schedule,
  startedAtMs,
  isLooping = false,
  width,
}: VideoPreviewProps) {
  const {play} = content;
  const scale = width / VIDEO_SIZE.width;
  // A small preview shrinks the video's own layout; a large one is redrawn, to stay sharp.
  const drawingScale = Math.max(1, scale);
  const viewport = useMemo(
    () => getVideoViewport(drawingScale),
    [drawingScale],
  );
  const cueLayouts = useMemo(
    () => layOutCues(play, viewport),
    [play, viewport],
  );
  const titleCard = useMemo(
    () => drawTitleCard(content, viewport),
    [content, viewport],
  );

  const videoTimeMs = useVideoTime(
    startedAtMs,
    isLooping ? schedule.durationMs : Infinity,
  );
  const timeMs = useDerivedValue(
    () => getPlayTimeAt(schedule, videoTimeMs.get()) ?? 0,
  );
  const titleCardStyle = useAnimatedStyle(() => ({
    opacity: getPlayTimeAt(schedule, videoTimeMs.get()) === null ? 1 : 0,
  }));
  const playback = useMemo(
    () => ({
      timeline: buildTimeline(play),
      timeMs,
      status: 'playing' as const,
      pausedMoment: null,
    }),
    [play, timeMs],
  );

  const frameStyle = {
    width,
    height: VIDEO_SIZE.height * scale,
    backgroundColor: getCourtColors(play.sport, VIDEO_THEME).surround,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={translate('share.result.preview', {title: play.title})}
      style={[styles.frame, frameStyle]}>
      <View style={{transform: [{scale: scale / drawingScale}]}}>
        <ThemeContext value={lightTheme}>
          <PlayStage
            play={play}
            playback={playback}
            viewport={viewport}
            cueLayouts={cueLayouts}
          />
        </ThemeContext>
        <Animated.View style={[StyleSheet.absoluteFill, titleCardStyle]}>
          <DisplayListView
            shapes={titleCard}
            width={viewport.width}
            height={viewport.height}
          />
        </Animated.View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
  },
});
