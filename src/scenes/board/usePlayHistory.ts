import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  editRedone,
  editUndone,
  playClosed,
  playEdited,
  type PlaysState,
} from 'data/plays/playsSlice';
import {selectCanRedo, selectCanUndo} from 'data/plays/selectors';
import type {Play} from 'domain/play/types';

export interface PlayHistory {
  play: Play;
  canUndo: boolean;
  canRedo: boolean;
  /** Saves `editedPlay` as one undo step. */
  commit: (editedPlay: Play) => void;
  undo: () => void;
  redo: () => void;
}

type State = {plays: PlaysState};

/** Connects an open play to the plays slice, and clears its undo history on unmount. */
export function usePlayHistory(play: Play): PlayHistory {
  const {id} = play;
  const dispatch = useDispatch();
  useEffect(() => () => void dispatch(playClosed(id)), [dispatch, id]);
  return {
    play,
    canUndo: useSelector((state: State) => selectCanUndo(state, id)),
    canRedo: useSelector((state: State) => selectCanRedo(state, id)),
    commit: useCallback(
      editedPlay => void dispatch(playEdited(editedPlay)),
      [dispatch],
    ),
    undo: useCallback(() => void dispatch(editUndone()), [dispatch]),
    redo: useCallback(() => void dispatch(editRedone()), [dispatch]),
  };
}
