import {selectPlaySummaries} from 'data/plays';
import type {RootState} from 'data/rootReducer';

/** True when there is no play and no frame. */
export function selectHasNoContent(state: RootState): boolean {
  return (
    selectPlaySummaries(state).length === 0 &&
    Object.keys(state.bag).length === 0
  );
}

/** Compares by reference what a backup holds. Every saved edit replaces its play's summary. */
export function hasContentChanged(
  previous: RootState,
  next: RootState,
): boolean {
  return (
    previous.plays.summaries !== next.plays.summaries ||
    previous.bag !== next.bag
  );
}
