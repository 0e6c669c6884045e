import {startTransition, useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {PlayThumbnail} from 'components/PlayThumbnail';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {readPlays} from 'data/plays';
import type {Play} from 'domain/play/types';
import {THUMBNAIL_WIDTH_DP, useStyles} from './styles';

/** Shows a blank tile until the play has been read. */
export function StoredPlayThumbnail({playId}: {playId: string}): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const updatedAtMs = useAppSelector(
    state => state.plays.summaries[playId]?.updatedAtMs,
  );
  const [play, setPlay] = useState<Play>();

  useEffect(() => {
    let isCurrent = true;
    dispatch(readPlays([playId])).then(
      plays => isCurrent && startTransition(() => setPlay(plays.get(playId))),
      // The tile stays blank; opening the play reports the error.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, playId, updatedAtMs]);

  // When the list reuses this card, the previous play is hidden, which is cheaper than unmounting it.
  return (
    <View style={styles.thumbnail}>
      <View style={play?.id !== playId && styles.hidden}>
        {play && <PlayThumbnail play={play} width={THUMBNAIL_WIDTH_DP} />}
      </View>
    </View>
  );
}
