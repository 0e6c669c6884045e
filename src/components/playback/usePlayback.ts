import {useCallback, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import type {Play} from 'domain/play/types';
import {
  getNextSpeed,
  getResumeTimeMs,
  type PlaybackSpeed,
} from 'domain/playback/clock';
import {
  getNextShotMoment,
  getPreviousShotMoment,
} from 'domain/playback/navigation';
import {
  buildTimeline,
  getMomentAt,
  getTimeAtMoment,
  type Moment,
} from 'domain/playback/timeline';
import type {Playhead} from './Playhead';
import {useClock} from './useClock';

type Transport =
  | {mode: 'stopped' | 'playing' | 'scrubbing'}
  | {mode: 'paused'; moment: Moment};

const STOPPED: Transport = {mode: 'stopped'};

function createPauseAtStepEnd(order: number): Transport {
  return {mode: 'paused', moment: {order, fraction: 1}};
}

export interface Playback extends Playhead {
  play: Play;
  timeMs: SharedValue<number>;
  speed: PlaybackSpeed;
  isLooping: boolean;
  /** Plays from the playhead, or from the beginning if the play has ended. */
  start: () => void;
  restart: () => void;
  /** Does nothing unless playing. */
  pause: () => void;
  stop: () => void;
  /** `moment` may be in a step that an edit in the same handler adds. */
  pauseAt: (moment: Moment) => void;
  /** Leaves `timeMs` to the caller until the next `pauseAt`. */
  beginScrub: () => void;
  goToNextShot: () => void;
  goToPreviousShot: () => void;
  cycleSpeed: () => void;
  toggleLoop: () => void;
}

/** The clock and controls of one normalized `play`. It pauses when the app leaves the foreground. */
export function usePlayback(
  play: Play,
  {isLoopingInitially = false} = {},
): Playback {
  const timeline = useMemo(() => buildTimeline(play), [play]);
  const [transport, setTransport] = useState(STOPPED);
  const [speed, setSpeed] = useState<PlaybackSpeed>(1);
  const [isLooping, setIsLooping] = useState(isLoopingInitially);
  const lastOrder = timeline.steps.length - 1;

  // An edit can remove the step under the playhead, or every step.
  if (lastOrder < 0 && transport.mode !== 'stopped') {
    setTransport(STOPPED);
  } else if (
    transport.mode === 'paused' &&
    transport.moment.order > lastOrder
  ) {
    setTransport(createPauseAtStepEnd(lastOrder));
  }

  // The UI thread's notice can arrive after a command that has already halted playback.
  const handleEnd = useCallback(
    () =>
      setTransport(current =>
        current.mode === 'playing' ? createPauseAtStepEnd(lastOrder) : current,
      ),
    [lastOrder],
  );
  const {timeMs, isRunning} = useClock({
    timeline,
    speed,
    isLooping,
    isActive: transport.mode === 'playing',
    onEnd: handleEnd,
  });

  // Keeps the playhead at its moment when an edit changes the durations before it.
  useEffect(() => {
    isRunning.set(transport.mode === 'playing');
    if (transport.mode === 'paused') {
      timeMs.set(getTimeAtMoment(timeline, transport.moment));
    } else if (transport.mode === 'stopped') {
      timeMs.set(0);
    }
  }, [transport, timeline, timeMs, isRunning]);

  const controls = useMemo(() => {
    const halt = (nextTransport: Transport) => {
      isRunning.set(false);
      setTransport(nextTransport);
    };
    const pauseAt = (moment: Moment) => halt({mode: 'paused', moment});
    const playFrom = (startMs: number) => {
      timeMs.set(startMs);
      setTransport({mode: 'playing'});
    };
    return {
      pauseAt,
      start: () => playFrom(getResumeTimeMs(timeline, timeMs.get())),
      restart: () => playFrom(0),
      pause: () => {
        if (isRunning.get()) {
          pauseAt(getMomentAt(timeline, timeMs.get()));
        }
      },
      stop: () => halt(STOPPED),
      beginScrub: () => halt({mode: 'scrubbing'}),
      goToNextShot: () => pauseAt(getNextShotMoment(timeline, timeMs.get())),
      goToPreviousShot: () =>
        pauseAt(getPreviousShotMoment(timeline, timeMs.get())),
      cycleSpeed: () => setSpeed(getNextSpeed),
      toggleLoop: () => setIsLooping(wasLooping => !wasLooping),
    };
  }, [timeline, timeMs, isRunning]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        controls.pause();
      }
    });
    return () => subscription.remove();
  }, [controls]);

  return useMemo(
    () => ({
      ...controls,
      play,
      timeline,
      timeMs,
      status: transport.mode === 'scrubbing' ? 'paused' : transport.mode,
      pausedMoment: transport.mode === 'paused' ? transport.moment : null,
      speed,
      isLooping,
    }),
    [controls, play, timeline, timeMs, transport, speed, isLooping],
  );
}
