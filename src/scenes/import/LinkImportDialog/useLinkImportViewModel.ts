import {useCallback, useEffect, useState} from 'react';
import {useShowToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import {
  fetchLinkedPlay,
  findLinkTarget,
  importLinkedPlay,
  type LinkedPlay,
} from 'data/import/importLink';
import {
  convertToImportError,
  type ImportError,
} from 'domain/backup/ImportError';
import {translate} from 'i18n';
import {useShowBoard} from 'scenes/navigation/useShowBoard';

type LinkImportState =
  | {step: 'loading'}
  | {step: 'confirming' | 'importing'; link: LinkedPlay; isCopy: boolean}
  | {step: 'failed'; error: ImportError};

interface LinkImportViewModel {
  state: LinkImportState;
  startImport: () => void;
  retry: () => void;
}

export function useLinkImportViewModel(
  shareId: string,
  onClose: () => void,
): LinkImportViewModel {
  const dispatch = useAppDispatch();
  const showBoard = useShowBoard();
  const showToast = useShowToast();
  const [state, setState] = useState<LinkImportState>({step: 'loading'});
  const copyTitleSuffix = translate('backup.import.copyTitleSuffix');
  const isLoading = state.step === 'loading';

  const showPlay = useCallback(
    (playId: string) => {
      onClose();
      showBoard(playId);
    },
    [onClose, showBoard],
  );
  const showFailure = (error: unknown): void =>
    setState({step: 'failed', error: convertToImportError(error)});

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    let isCancelled = false;
    async function loadLink(): Promise<void> {
      const link = await dispatch(fetchLinkedPlay(shareId));
      const target = await dispatch(findLinkTarget(link.play, copyTitleSuffix));
      if (target.kind !== 'existing') {
        setState({step: 'confirming', link, isCopy: target.kind === 'copy'});
      } else if (!isCancelled) {
        showToast({message: translate('backup.import.link.alreadyImported')});
        showPlay(target.play.id);
      }
    }
    loadLink().catch(showFailure);
    return () => {
      isCancelled = true;
    };
  }, [isLoading, shareId, copyTitleSuffix, dispatch, showPlay, showToast]);

  return {
    state,
    startImport() {
      if (state.step === 'confirming') {
        setState({...state, step: 'importing'});
        dispatch(importLinkedPlay(state.link.play, copyTitleSuffix)).then(
          showPlay,
          showFailure,
        );
      }
    },
    retry: () => setState({step: 'loading'}),
  };
}
