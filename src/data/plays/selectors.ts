import {createSelector} from '@reduxjs/toolkit';
import type {Play} from 'domain/play/types';
import type {PlaysState} from './playsSlice';
import type {PlaySummary} from './playSummary';

type State = {plays: PlaysState};

/** The plays that are not deleted, most recently updated first. */
export const selectPlaySummaries = createSelector(
  (state: State) => state.plays.summaries,
  (summaries): PlaySummary[] =>
    Object.values(summaries)
      .filter(summary => !summary.deleted)
      .sort((first, second) => second.updatedAtMs - first.updatedAtMs),
);

/** Returns undefined until the play has been opened. */
export function selectOpenPlay(state: State, playId: string): Play | undefined {
  return state.plays.documents[playId];
}

export function selectCanUndo(
  {plays: {history}}: State,
  playId: string,
): boolean {
  return history?.playId === playId && history.past.length > 0;
}

export function selectCanRedo(
  {plays: {history}}: State,
  playId: string,
): boolean {
  return history?.playId === playId && history.future.length > 0;
}

export function selectHasPlays(state: State): boolean {
  return selectPlaySummaries(state).length > 0;
}
