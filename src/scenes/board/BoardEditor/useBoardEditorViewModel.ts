import {useEffect, useMemo, useState} from 'react';
import {usePlayback, type Playback} from 'components/playback/usePlayback';
import {useShowToast} from 'components/Toast';
import {createId} from 'domain/createId';
import {findPath, findPiece} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {getActiveOrder} from 'domain/playback/navigation';
import type {Focus} from 'drawing/focus';
import {translate} from 'i18n';
import type {HapticKind} from 'services/Haptics';
import type {BoardCommand, EditKind} from '../gestures/commands';
import {PENDING_FEED_ID, type Tool} from '../gestures/snapshot';
import {FIT_ZOOM, type Zoom} from '../gestures/zoom';
import {applyTextEntry, previewTextEntry} from '../TextEntry/textEntry';
import {
  useTextEntry,
  type TextEntryController,
} from '../TextEntry/useTextEntry';
import type {PlayHistory} from '../usePlayHistory';

interface BoardEditorOptions {
  history: PlayHistory;
  isFocused: boolean;
  triggerHaptic?: (kind: HapticKind) => void;
  onEdit: (kind: EditKind) => void;
}

export interface BoardEditorViewModel {
  /** The saved play, with the text that is being typed. */
  play: Play;
  playback: Playback;
  focus: Focus;
  tool: Tool;
  zoom: Zoom;
  textEntry: TextEntryController;
  selectTool: (tool: Tool) => void;
  playFromStart: () => void;
  runCommand: (command: BoardCommand) => void;
}

function hasItem(play: Play, id: string | null): boolean {
  const item =
    id === PENDING_FEED_ID
      ? play.pendingFeed
      : (findPiece(play, id) ?? findPath(play, id));
  return Boolean(item);
}

export function useBoardEditorViewModel({
  history,
  isFocused,
  triggerHaptic,
  onEdit,
}: BoardEditorOptions): BoardEditorViewModel {
  const showToast = useShowToast();
  const [tool, setTool] = useState<Tool>('player');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [zoom, setZoom] = useState(FIT_ZOOM);

  const commitEdit = (editedPlay: Play, kind: EditKind) => {
    if (editedPlay !== history.play) {
      history.commit(editedPlay);
      onEdit(kind);
    }
  };
  const textEntry = useTextEntry(finishedEntry =>
    commitEdit(
      applyTextEntry(history.play, finishedEntry),
      finishedEntry.kind === 'newCue' ? 'placeCue' : 'other',
    ),
  );
  const {entry} = textEntry;
  const play = useMemo(
    () => (entry ? previewTextEntry(history.play, entry) : history.play),
    [history.play, entry],
  );

  // A delete or an undo can remove the selected item.
  if (selectedId !== null && !hasItem(play, selectedId)) {
    setSelectedId(null);
  }

  const playback = usePlayback(play);
  const {status, pausedMoment, pause} = playback;
  useEffect(() => {
    if (!isFocused) {
      pause();
    }
  }, [isFocused, pause]);

  const highlightedId = entry?.id ?? selectedId;
  const focus = useMemo(
    () => ({
      status,
      activeOrder: getActiveOrder(play, highlightedId, pausedMoment),
      selectedId: highlightedId,
    }),
    [status, play, highlightedId, pausedMoment],
  );

  const runCommand = (command: BoardCommand): void => {
    switch (command.type) {
      case 'edit':
        return commitEdit(command.play, command.kind);
      case 'select':
        return setSelectedId(command.id);
      case 'writeCue':
        triggerHaptic?.('drop');
        return textEntry.openEntry({
          kind: 'newCue',
          id: createId(),
          text: '',
          pin: command.placement.position,
          placement: command.placement,
        });
      case 'reportLimit': {
        const {limit, maxCount: count} = command.error;
        triggerHaptic?.('warning');
        return showToast({
          message: translate(`board.limits.${limit}`, {count}),
        });
      }
      case 'haptic':
        return triggerHaptic?.(command.kind);
      case 'zoom':
        return setZoom(command.zoom);
      case 'pause':
        return pause();
      case 'pauseAt':
        return playback.pauseAt(command.moment);
    }
  };

  return {
    play,
    playback,
    focus,
    tool,
    zoom,
    textEntry,
    runCommand,
    selectTool: nextTool => {
      setTool(nextTool);
      // Otherwise the next tap on the court would only clear the selection.
      setSelectedId(null);
    },
    playFromStart: () => {
      setSelectedId(null);
      playback.restart();
    },
  };
}
