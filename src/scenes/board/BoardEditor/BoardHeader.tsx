import type {ReactElement, ReactNode} from 'react';
import {IconButton} from 'components/IconButton';
import {ScreenHeader} from 'components/ScreenHeader';
import {translate} from 'i18n';
import type {PlayHistory} from '../usePlayHistory';

interface BoardHeaderProps {
  history: PlayHistory;
  onBack?: () => void;
  onOpenMenu: () => void;
  /** Absent where the title needs the room. */
  onPlay?: () => void;
  children?: ReactNode;
}

export function BoardHeader({
  history: {play, canUndo, canRedo, undo, redo},
  onBack,
  onOpenMenu,
  onPlay,
  children,
}: BoardHeaderProps): ReactElement {
  return (
    <ScreenHeader
      title={play.title}
      subtitle={play.situation || translate('board.menu.addSituation')}
      onBack={onBack}
      titleAction={{
        label: translate('board.menu.open', {title: play.title}),
        onPress: onOpenMenu,
      }}>
      <IconButton
        icon="undo-variant"
        color="onDark"
        label={translate('common.undo')}
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        icon="redo-variant"
        color="onDark"
        label={translate('board.redo')}
        disabled={!canRedo}
        onPress={redo}
      />
      {onPlay && (
        <IconButton
          icon="play-circle-outline"
          color="onDark"
          label={translate('board.playFromStart')}
          disabled={play.paths.length === 0}
          onPress={onPlay}
        />
      )}
      {children}
    </ScreenHeader>
  );
}
