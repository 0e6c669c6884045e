import {useOpenOverlay} from 'components/Overlay';
import {useShowToast} from 'components/Toast';
import {clearPlay, mirrorPlay} from 'domain/play/edits';
import {translate} from 'i18n';
import type {BoardAction} from '../boardAction';
import {PlayMenu, type PlayMenuAction} from '../PlayMenu';
import type {PlayHistory} from '../usePlayHistory';

interface PlayActions {
  mirrorAction: BoardAction;
  openMenu: () => void;
}

/** The actions on the whole play. `extraActions` go between Mirror and Clear in the menu. */
export function usePlayActions(
  {play, commit}: PlayHistory,
  extraActions: PlayMenuAction[],
): PlayActions {
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const isEmpty = clearPlay(play) === play;

  const mirror: PlayMenuAction = {
    icon: 'flip-horizontal',
    label: translate('board.menu.mirror'),
    description: translate('board.menu.mirrorDescription'),
    isDisabled: isEmpty,
    onPress: currentPlay => commit(mirrorPlay(currentPlay)),
  };
  const clear: PlayMenuAction = {
    icon: 'eraser',
    label: translate('board.menu.clear'),
    description: translate('board.menu.clearDescription'),
    isDisabled: isEmpty,
    onPress: currentPlay => {
      commit(clearPlay(currentPlay));
      showToast({message: translate('board.menu.cleared')});
    },
  };

  return {
    mirrorAction: {...mirror, onPress: () => mirror.onPress(play)},
    openMenu: () =>
      openOverlay(close => (
        <PlayMenu
          play={play}
          actions={[mirror, ...extraActions, clear]}
          onEdit={commit}
          onClose={close}
        />
      )),
  };
}
