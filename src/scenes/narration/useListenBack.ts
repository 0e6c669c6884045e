import {useEffect, useEffectEvent, useState} from 'react';
import {getNarrationPath} from 'data/narration/narrationFiles';
import {useServices} from 'services/ServicesContext';

interface ListenRequest {
  fileName: string;
  /** Of the whole video, which can outlast the audio. */
  durationMs: number;
}

interface ListenBack {
  isListening: boolean;
  /** The epoch time at which the sound started; null until then. */
  startedAtMs: number | null;
  start: (request: ListenRequest) => void;
  stop: () => void;
}

export function useListenBack(onError: () => void): ListenBack {
  const {audioRecorder, fileStore} = useServices();
  const [request, setRequest] = useState<ListenRequest | null>(null);
  const [startedAtMs, setStartedAtMs] = useState<number | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (request === null) {
      return undefined;
    }
    let isActive = true;
    let endTimer: ReturnType<typeof setTimeout> | undefined;
    const playback = audioRecorder
      .startPlayback(getNarrationPath(fileStore, request.fileName))
      .then(
        () => {
          if (isActive) {
            setStartedAtMs(Date.now());
            endTimer = setTimeout(() => setRequest(null), request.durationMs);
          }
        },
        () => {
          setRequest(null);
          reportError();
        },
      );
    return () => {
      isActive = false;
      clearTimeout(endTimer);
      setStartedAtMs(null);
      // The player rejects a stop when the sound has already ended.
      playback.then(() => audioRecorder.stopPlayback()).catch(() => undefined);
    };
  }, [request, audioRecorder, fileStore]);

  return {
    isListening: request !== null,
    startedAtMs,
    start: setRequest,
    stop: () => setRequest(null),
  };
}
