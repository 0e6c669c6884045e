import {useEffect, useRef, useState} from 'react';
import {exportMedia, type ExportRequest} from 'data/export/exportMedia';
import {useAppDispatch} from 'data/hooks';
import {trackEvent} from 'data/stats';
import {hasErrorCode} from 'services/ServiceError';
import {useServices} from 'services/ServicesContext';

export type ExportKind = 'gif' | 'video' | 'narration';

const KNOWN_FAILURES = ['diskFull', 'interrupted'] as const;
type ExportFailure = (typeof KNOWN_FAILURES)[number] | 'unknown';

export interface FinishedExport {
  status: 'finished';
  kind: ExportKind;
  request: ExportRequest;
  path: string;
}

export type ExportState =
  | {status: 'idle'; kind: null}
  | {status: 'running'; kind: ExportKind; fraction: number}
  | {status: 'failed'; kind: ExportKind; failure: ExportFailure}
  | FinishedExport;

const IDLE: ExportState = {status: 'idle', kind: null};

export interface MediaExport {
  state: ExportState;
  /** Does nothing while an export is running. */
  start: (kind: ExportKind, request: ExportRequest) => Promise<void>;
  /** The state becomes idle once the partial files are deleted. */
  cancel: () => void;
  reset: () => void;
}

/** Runs one export at a time, and cancels it on unmount. */
export function useMediaExport(): MediaExport {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState(IDLE);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(kind: ExportKind, request: ExportRequest) {
    if (running.current) {
      return;
    }
    running.current = new AbortController();
    const {signal} = running.current;
    const onProgress = (fraction: number) =>
      setState({status: 'running', kind, fraction});
    onProgress(0);
    try {
      const path = await exportMedia(services, request, {signal, onProgress});
      setState({status: 'finished', kind, request, path});
      services.haptics.trigger('success');
      dispatch(trackEvent(`${kind}_exported`));
    } catch (error) {
      const failure =
        KNOWN_FAILURES.find(code => hasErrorCode(error, code)) ?? 'unknown';
      setState(signal.aborted ? IDLE : {status: 'failed', kind, failure});
    }
    running.current = null;
  }

  return {
    state,
    start,
    cancel: () => running.current?.abort(),
    reset: () => setState(IDLE),
  };
}
