import type {DisplayList} from '../displayList';
import {createMomentRenderer, type MomentLayers} from '../moment';
import {drawTitleCard, type TitleCardContent} from '../titleCard';
import {getPlayTimeAt, TITLE_CARD_DURATION_MS, type Schedule} from './schedule';
import {getVideoViewport, VIDEO_SIZE, VIDEO_THEME} from './videoLayout';

/** Consecutive frame intervals that show the same image. */
interface FrameRun {
  playTimeMs: number | null;
  repeatCount: number;
}

export function getFrameCount(
  durationMs: number,
  framesPerSecond: number,
): number {
  return Math.round((durationMs * framesPerSecond) / 1000);
}

function* generateFrameRuns(
  schedule: Schedule,
  framesPerSecond: number,
): Generator<FrameRun> {
  // A longer pause is split, so that progress advances while it is encoded.
  const maxRepeatCount = getFrameCount(TITLE_CARD_DURATION_MS, framesPerSecond);
  const frameCount = getFrameCount(schedule.durationMs, framesPerSecond);
  let run: FrameRun = {playTimeMs: null, repeatCount: 0};
  for (let index = 0; index < frameCount; index++) {
    const playTimeMs = getPlayTimeAt(
      schedule,
      (index * 1000) / framesPerSecond,
    );
    if (playTimeMs !== run.playTimeMs || run.repeatCount === maxRepeatCount) {
      yield run;
      run = {playTimeMs, repeatCount: 0};
    }
    run.repeatCount += 1;
  }
  yield run;
}

/** Draws each frame when it is requested. A frame has a `background` only where that changes. */
export function* generateVideoFrames(
  content: TitleCardContent,
  schedule: Schedule,
  framesPerSecond: number,
): Generator<{
  background?: DisplayList;
  foreground: DisplayList;
  repeatCount: number;
}> {
  const titleCard: MomentLayers = {
    background: drawTitleCard(content, VIDEO_SIZE),
    foreground: [],
  };
  const {drawMoment} = createMomentRenderer(
    content.play,
    getVideoViewport(),
    VIDEO_THEME,
  );
  let previousBackground: DisplayList | null = null;
  for (const {playTimeMs, repeatCount} of generateFrameRuns(
    schedule,
    framesPerSecond,
  )) {
    const {background, foreground} =
      playTimeMs === null ? titleCard : drawMoment(playTimeMs);
    yield background === previousBackground
      ? {foreground, repeatCount}
      : {background, foreground, repeatCount};
    previousBackground = background;
  }
}
