import {ACTION_TOAST_DURATION_MS, useShowToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import {
  deletePlay,
  playDeletionChanged,
  playsSaved,
  readPlays,
  type PlaySummary,
} from 'data/plays';
import {duplicatePlay} from 'domain/play/createPlay';
import {translate} from 'i18n';

export interface PlayActions {
  deleteWithUndo: () => void;
  duplicate: () => Promise<void>;
}

/** The play outlasts its toast, so that a tap on Undo at the last moment still finds it. */
const PURGE_DELAY_MS = ACTION_TOAST_DURATION_MS + 500;

export function usePlayActions({id: playId, title}: PlaySummary): PlayActions {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  const deleteWithUndo = (): void => {
    dispatch(deletePlay(playId, PURGE_DELAY_MS));
    showToast({
      message: translate('playbook.deleted', {title}),
      action: {
        label: translate('common.undo'),
        onPress: () => dispatch(playDeletionChanged({playId, deleted: false})),
      },
    });
  };

  const duplicate = async (): Promise<void> => {
    const plays = await dispatch(readPlays([playId])).catch(() => null);
    const play = plays?.get(playId);
    if (play) {
      dispatch(
        playsSaved([
          duplicatePlay(play, translate('playbook.copyTitle', {title})),
        ]),
      );
    } else {
      showToast({message: translate('playbook.readFailed')});
    }
  };

  return {deleteWithUndo, duplicate};
}
