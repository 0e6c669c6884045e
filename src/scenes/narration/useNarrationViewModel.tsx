import {useMemo, useState} from 'react';
import {useOpenOverlay} from 'components/Overlay';
import {useAppDispatch} from 'data/hooks';
import type {Narration} from 'data/narration/narrationSchema';
import {isNarrationStale, narrationSaved} from 'data/narration/narrationsSlice';
import type {Play} from 'domain/play/types';
import {buildTimeline} from 'domain/playback/timeline';
import {
  createSchedule,
  MAX_VIDEO_DURATION_MS,
  type ExportSpeed,
  type Schedule,
} from 'drawing/export/schedule';
import {useAppNavigation} from 'scenes/navigation/routes';
import {SharePlaySheet} from 'scenes/share';
import {hasErrorCode} from 'services/ServiceError';
import {useListenBack} from './useListenBack';
import {useOnLeaveForeground} from './useOnLeaveForeground';
import {useRecorder, type RecorderState} from './useRecorder';
import {useTake} from './useTake';

export type NarrationProblem =
  | 'stale'
  | 'microphoneDenied'
  | 'diskFull'
  | 'recordingFailed'
  | 'playbackFailed'
  | 'leftApp'
  | 'reachedLimit';

export interface NarrationViewModel {
  recorderState: RecorderState;
  /** The take under review; undefined while preparing or recording one. */
  reviewedTake: Narration | undefined;
  hasTake: boolean;
  schedule: Schedule;
  /** The epoch time at which the recording or the listen-back started; null during neither. */
  startedAtMs: number | null;
  isListening: boolean;
  problem: NarrationProblem | null;
  speed: ExportSpeed;
  setSpeed: (speed: ExportSpeed) => void;
  record: () => Promise<void>;
  togglePlayPause: () => void;
  stopRecording: () => void;
  setIsReviewing: (isReviewing: boolean) => void;
  toggleListening: (take: Narration) => void;
  accept: (take: Narration) => void;
}

function getRecordingProblem(error: unknown): NarrationProblem {
  if (hasErrorCode(error, 'permissionDenied')) {
    return 'microphoneDenied';
  }
  return hasErrorCode(error, 'diskFull') ? 'diskFull' : 'recordingFailed';
}

export function useNarrationViewModel(play: Play): NarrationViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const playDurationMs = useMemo(() => buildTimeline(play).durationMs, [play]);
  const [problem, setProblem] = useState<NarrationProblem | null>(null);
  const [speed, setSpeed] = useState<ExportSpeed>(1);
  const recorder = useRecorder(play, playDurationMs, speed);
  const recording =
    recorder.state.status === 'recording' ? recorder.state : null;
  const listenBack = useListenBack(() => setProblem('playbackFailed'));
  const [take, setTake] = useTake(play.id, recording !== null);
  const isStale = take !== undefined && isNarrationStale(take, play);
  const [isReviewing, setIsReviewing] = useState(
    take !== undefined && !isStale,
  );
  const reviewedTake = isReviewing ? take : undefined;

  const pauses = recording?.pauses;
  const schedule = useMemo(
    () => createSchedule(playDurationMs, reviewedTake ?? {speed, pauses}),
    [playDurationMs, reviewedTake, speed, pauses],
  );

  useOnLeaveForeground(() => {
    listenBack.stop();
    // The permission prompt also takes the app out of the foreground.
    if (recorder.state.status !== 'requestingPermission') {
      recorder.stop();
    }
    if (recording) {
      setProblem('leftApp');
    }
  });

  async function record(): Promise<void> {
    setProblem(null);
    try {
      const newTake = await recorder.record();
      if (newTake) {
        setTake(newTake);
        setIsReviewing(true);
      }
      if (newTake?.durationMs === MAX_VIDEO_DURATION_MS) {
        setProblem('reachedLimit');
      }
    } catch (error) {
      setProblem(getRecordingProblem(error));
    }
  }

  return {
    recorderState: recorder.state,
    reviewedTake,
    hasTake: take !== undefined,
    schedule,
    startedAtMs: recording?.startedAtMs ?? listenBack.startedAtMs,
    isListening: listenBack.isListening,
    problem:
      problem ?? (isStale && recorder.state.status === 'idle' ? 'stale' : null),
    speed,
    setSpeed,
    record,
    togglePlayPause: recorder.togglePlayPause,
    stopRecording: recorder.stop,
    setIsReviewing(isNowReviewing) {
      listenBack.stop();
      setProblem(null);
      setSpeed(take?.speed ?? speed);
      setIsReviewing(isNowReviewing);
    },
    toggleListening({fileName}) {
      if (listenBack.isListening) {
        listenBack.stop();
      } else {
        listenBack.start({fileName, durationMs: schedule.durationMs});
      }
    },
    accept(acceptedTake) {
      listenBack.stop();
      dispatch(
        narrationSaved({...acceptedTake, playUpdatedAt: play.updatedAt}),
      );
      navigation.goBack();
      openOverlay(close => (
        <SharePlaySheet
          playId={play.id}
          initialExport="narration"
          onClose={close}
        />
      ));
    },
  };
}
