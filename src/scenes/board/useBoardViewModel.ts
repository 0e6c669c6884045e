import {useCallback, useEffect, useState} from 'react';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {openPlay, selectOpenPlay} from 'data/plays';
import type {Play} from 'domain/play/types';

export type LoadStatus = 'loading' | 'missing' | 'readFailed';

interface BoardViewModel {
  play: Play | undefined;
  /** Why `play` is undefined. */
  status: LoadStatus;
  retry: () => void;
}

/** Reads the play from storage. The caller remounts when `playId` changes. */
export function useBoardViewModel(playId: string): BoardViewModel {
  const dispatch = useAppDispatch();
  const play = useAppSelector(state => selectOpenPlay(state, playId));
  const isDeleted = useAppSelector(
    state => state.plays.summaries[playId]?.deleted ?? false,
  );
  const [status, setStatus] = useState<LoadStatus>('loading');

  const loadPlay = useCallback(() => {
    setStatus('loading');
    // Once the read has finished, an absent play is a missing one, also if it is deleted later.
    dispatch(openPlay(playId)).then(
      () => setStatus('missing'),
      () => setStatus('readFailed'),
    );
  }, [dispatch, playId]);
  useEffect(loadPlay, [loadPlay]);

  return {play: isDeleted ? undefined : play, status, retry: loadPlay};
}
