import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {useOpenOverlay} from 'components/Overlay';
import {useShowToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {playsSaved} from 'data/plays';
import {selectSettings, settingsChanged} from 'data/settings/settingsSlice';
import {duplicatePlay} from 'domain/play/createPlay';
import type {Play} from 'domain/play/types';
import {translate} from 'i18n';
import {FlagBrokenSheet} from 'scenes/bag/FlagBrokenSheet';
import {useShowBoard} from 'scenes/navigation/useShowBoard';
import {SharePlaySheet} from 'scenes/share';
import {useServices} from 'services/ServicesContext';
import type {BoardAction} from './boardAction';
import {BoardEditor} from './BoardEditor';
import type {PlayMenuAction} from './PlayMenu';
import {usePlayHistory} from './usePlayHistory';

interface PlayEditorProps {
  play: Play;
  panelAction: BoardAction;
  onBack: () => void;
}

function useMenuActions(): PlayMenuAction[] {
  const dispatch = useAppDispatch();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const showBoard = useShowBoard();
  return [
    {
      icon: 'content-copy',
      label: translate('board.menu.duplicate'),
      description: translate('board.menu.duplicateDescription'),
      onPress: play => {
        const title = translate('playbook.copyTitle', {title: play.title});
        const copy = duplicatePlay(play, title);
        dispatch(playsSaved([copy]));
        showBoard(copy.id);
        showToast({message: translate('board.menu.duplicated')});
      },
    },
    {
      icon: 'flag-outline',
      label: translate('board.menu.flag'),
      description: translate('board.menu.flagDescription'),
      onPress: () => openOverlay(close => <FlagBrokenSheet onClose={close} />),
    },
  ];
}

/** Connects the editor to the app: haptics, settings, sharing, the playbook and the bag. */
export function PlayEditor({
  play,
  panelAction,
  onBack,
}: PlayEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const openOverlay = useOpenOverlay();
  const {haptics} = useServices();
  const {completedHints} = useAppSelector(selectSettings);
  const isScreenFocused = useIsFocused();
  const [isSharing, setIsSharing] = useState(false);

  const openShareSheet = () => {
    setIsSharing(true);
    openOverlay(close => (
      <SharePlaySheet
        playId={play.id}
        onClose={() => {
          setIsSharing(false);
          close();
        }}
      />
    ));
  };

  return (
    <BoardEditor
      history={usePlayHistory(play)}
      isFocused={isScreenFocused && !isSharing}
      onBack={onBack}
      triggerHaptic={kind => haptics.trigger(kind)}
      hints={{
        completed: completedHints,
        onComplete: hint =>
          dispatch(
            settingsChanged({completedHints: [...completedHints, hint]}),
          ),
      }}
      menuActions={useMenuActions()}
      railActions={[panelAction]}
      headerActions={
        <IconButton
          icon="export-variant"
          color="onDark"
          label={translate('board.share')}
          onPress={openShareSheet}
        />
      }
    />
  );
}
