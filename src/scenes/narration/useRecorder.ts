import {useEffect, useRef, useState} from 'react';
import {
  createNarrationFileName,
  getNarrationPath,
} from 'data/narration/narrationFiles';
import type {Narration} from 'data/narration/narrationSchema';
import {closePauses, togglePause} from 'data/narration/pauses';
import {recordAudio} from 'data/narration/recordAudio';
import {createId} from 'domain/createId';
import type {Play} from 'domain/play/types';
import {
  createSchedule,
  type ExportSpeed,
  type Pause,
} from 'drawing/export/schedule';
import {ServiceError} from 'services/ServiceError';
import {useServices} from 'services/ServicesContext';

export type RecorderState =
  | {status: 'idle' | 'requestingPermission'}
  | {status: 'countdown'; remainingSeconds: number}
  | {status: 'recording'; startedAtMs: number; pauses: Pause[]};

interface Session {
  controller: AbortController;
  pauses: Pause[];
  isDiscarded: boolean;
}

interface Recorder {
  state: RecorderState;
  /**
   * Resolves with the take once it ends, or with null when it was cancelled. Rejects with
   * `permissionDenied` without the microphone.
   */
  record: () => Promise<Narration | null>;
  togglePlayPause: () => void;
  /** Ends the countdown or the recording. */
  stop: () => void;
}

/** Unmounting discards a recording in progress. */
export function useRecorder(
  play: Play,
  playDurationMs: number,
  speed: ExportSpeed,
): Recorder {
  const services = useServices();
  const {audioRecorder, fileStore, haptics} = services;
  const [state, setState] = useState<RecorderState>({status: 'idle'});
  const activeSession = useRef<Session | null>(null);
  useEffect(
    () => () => {
      if (activeSession.current) {
        activeSession.current.isDiscarded = true;
        activeSession.current.controller.abort();
      }
    },
    [],
  );

  async function runSession(session: Session): Promise<Narration | null> {
    if (!(await audioRecorder.requestPermission())) {
      throw new ServiceError(
        'permissionDenied',
        'Microphone access is denied.',
      );
    }
    const id = createId();
    const fileName = createNarrationFileName(
      play.id,
      id,
      audioRecorder.fileExtension,
    );
    const durationMs = await recordAudio(services, fileName, {
      signal: session.controller.signal,
      onCountdown(remainingSeconds) {
        haptics.trigger('select');
        setState({status: 'countdown', remainingSeconds});
      },
      onStart: startedAtMs =>
        setState({status: 'recording', startedAtMs, pauses: []}),
    });
    if (durationMs === null || session.isDiscarded) {
      await fileStore.deletePath(getNarrationPath(fileStore, fileName));
      return null;
    }
    return {
      id,
      playId: play.id,
      fileName,
      durationMs,
      createdAt: new Date().toISOString(),
      playUpdatedAt: play.updatedAt,
      speed,
      pauses: closePauses(session.pauses, durationMs),
    };
  }

  async function record(): Promise<Narration | null> {
    if (activeSession.current) {
      return null;
    }
    const controller = new AbortController();
    activeSession.current = {controller, pauses: [], isDiscarded: false};
    setState({status: 'requestingPermission'});
    try {
      return await runSession(activeSession.current);
    } finally {
      activeSession.current = null;
      setState({status: 'idle'});
    }
  }

  function togglePlayPause(): void {
    const session = activeSession.current;
    if (session && state.status === 'recording') {
      session.pauses = togglePause(
        createSchedule(playDurationMs, {speed, pauses: session.pauses}),
        Date.now() - state.startedAtMs,
      );
      setState({...state, pauses: session.pauses});
    }
  }

  return {
    state,
    record,
    togglePlayPause,
    stop: () => activeSession.current?.controller.abort(),
  };
}
