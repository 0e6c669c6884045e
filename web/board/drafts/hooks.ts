import {createSelector} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {useSelector, useStore} from 'react-redux';
import {playsSaved} from 'data/plays/playsSlice';
import {hasSameContent} from 'domain/play/createPlay';
import type {Play} from 'domain/play/types';
import type {DraftState} from './createDraftStore';

export const useDraftSelector = useSelector.withTypes<DraftState>();

/** Most recently updated first. */
export const selectDrafts = createSelector(
  (state: DraftState) => state.plays.documents,
  documents =>
    Object.values(documents).sort((first, second) =>
      second.updatedAt.localeCompare(first.updatedAt),
    ),
);

/** Returns a function that saves a play unless an identical draft exists, and returns the draft's id. */
export function useSaveDraft(): (play: Play) => string {
  const store = useStore<DraftState>();
  return useCallback(
    play => {
      const identicalDraft = selectDrafts(store.getState()).find(draft =>
        hasSameContent(draft, play),
      );
      if (identicalDraft) {
        return identicalDraft.id;
      }
      store.dispatch(playsSaved([play]));
      return play.id;
    },
    [store],
  );
}
