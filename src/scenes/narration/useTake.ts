import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useConfirm} from 'components/Dialog/useConfirm';
import {useAppSelector, useAppStore} from 'data/hooks';
import {getNarrationPath} from 'data/narration/narrationFiles';
import type {Narration} from 'data/narration/narrationSchema';
import {selectNarration} from 'data/narration/narrationsSlice';
import type {AppStore} from 'data/store';
import {translate} from 'i18n';
import {useAppNavigation} from 'scenes/navigation/routes';
import {useServices} from 'services/ServicesContext';

/** Reads the store, because Accept saves the take and leaves before the next render. */
function isSaved(store: AppStore, take: Narration): boolean {
  return selectNarration(store.getState(), take.playId)?.id === take.id;
}

/**
 * Returns the newest take of a play, and a function that replaces it. A take that was not accepted
 * is deleted when it is replaced or the screen closes, and leaving asks first.
 */
export function useTake(
  playId: string,
  isRecording: boolean,
): [Narration | undefined, (take: Narration) => void] {
  const {fileStore} = useServices();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const savedTake = useAppSelector(state => selectNarration(state, playId));
  const [newTake, setNewTake] = useState<Narration>();

  useEffect(
    () => () => {
      if (newTake && !isSaved(store, newTake)) {
        fileStore
          .deletePath(getNarrationPath(fileStore, newTake.fileName))
          .catch(() => undefined);
      }
    },
    [newTake, store, fileStore],
  );

  async function confirmLeave(): Promise<boolean> {
    if (!isRecording && newTake && isSaved(store, newTake)) {
      return true;
    }
    return confirm({
      title: translate('narration.discard.title'),
      message: translate('narration.discard.message'),
      confirmLabel: translate('narration.discard.confirm'),
      cancelLabel: translate('narration.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isRecording || newTake !== undefined, ({data}) => {
    void confirmLeave().then(
      isConfirmed => isConfirmed && navigation.dispatch(data.action),
    );
  });

  return [newTake ?? savedTake, setNewTake];
}
