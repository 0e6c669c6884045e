import {useEffect, useState, type ReactElement} from 'react';
import {CourtThumbnail} from 'components/CourtThumbnail';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {readPlays, selectOpenPlay, type PlaySummary} from 'data/plays';
import type {Play} from 'domain/play/types';

interface StoredPlayThumbnailProps {
  summary: PlaySummary;
  width: number;
}

/** Shows the empty court until the play has been read. */
export function StoredPlayThumbnail({
  summary: {id, sport},
  width,
}: StoredPlayThumbnailProps): ReactElement {
  const dispatch = useAppDispatch();
  const openPlay = useAppSelector(state => selectOpenPlay(state, id));
  const [storedPlay, setStoredPlay] = useState<Play>();

  useEffect(() => {
    let isCurrent = true;
    dispatch(readPlays([id])).then(
      plays => isCurrent && setStoredPlay(plays.get(id)),
      // The court stays empty; opening the play reports the error.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id]);

  // The list reuses this component for other plays.
  const play = openPlay ?? (storedPlay?.id === id ? storedPlay : undefined);
  return <CourtThumbnail sport={sport} width={width} play={play} />;
}
