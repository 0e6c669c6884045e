import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {useOpenOverlay} from 'components/Overlay';
import type {Play} from 'domain/play/types';
import {translate} from 'i18n';
import {BoardEditor} from 'scenes/board/BoardEditor';
import {usePlayHistory} from 'scenes/board/usePlayHistory';
import {useWindowSizeClass} from 'theme';
import {SendSheet} from '../send/SendSheet';
import {useUndoShortcuts} from './useUndoShortcuts';

interface EditorScreenProps {
  play: Play;
  onBack: () => void;
}

export function EditorScreen({play, onBack}: EditorScreenProps): ReactElement {
  const history = usePlayHistory(play);
  const openOverlay = useOpenOverlay();
  const isCompact = useWindowSizeClass() === 'compact';
  useUndoShortcuts(history);

  const sendAction = {
    icon: 'cellphone-arrow-down',
    label: translate('webBoard.send.title'),
    onPress: () =>
      openOverlay(close => <SendSheet play={play} onClose={close} />),
  } as const;

  return (
    <BoardEditor
      history={history}
      onBack={onBack}
      headerActions={
        isCompact ? (
          <IconButton color="accent" {...sendAction} />
        ) : (
          <Button size="small" {...sendAction} />
        )
      }
    />
  );
}
