import type {NewCue} from 'domain/play/edits';
import {assertCapacity, PlayLimitError} from 'domain/play/PlayLimitError';
import type {Play} from 'domain/play/types';
import type {Moment} from 'domain/playback/timeline';
import type {HapticKind} from 'services/Haptics';
import type {Zoom} from './zoom';

/** What an edit did, as far as the first-use hints distinguish. */
export type EditKind =
  'placePlayer' | 'placeFeed' | 'placeCue' | 'hitShot' | 'movePlayer' | 'other';

export type CuePlacement = Omit<NewCue, 'text' | 'id'>;

/** What the gesture reducer asks the board to do. */
export type BoardCommand =
  | {type: 'edit'; play: Play; kind: EditKind}
  | {type: 'select'; id: string | null}
  | {type: 'writeCue'; placement: CuePlacement}
  | {type: 'reportLimit'; error: PlayLimitError}
  | {type: 'haptic'; kind: HapticKind}
  | {type: 'zoom'; zoom: Zoom}
  | {type: 'pause'}
  | {type: 'pauseAt'; moment: Moment};

/** Returns the result of `applyEdit`, or the `PlayLimitError` that it throws. */
export function catchLimit<Result>(
  applyEdit: () => Result,
): Result | PlayLimitError {
  try {
    return applyEdit();
  } catch (error) {
    if (error instanceof PlayLimitError) {
      return error;
    }
    throw error;
  }
}

/** Checks the limit before the field opens, so that no text is typed in vain. */
export function requestCue(play: Play, placement: CuePlacement): BoardCommand {
  const error = catchLimit(() => assertCapacity(play, 'cues'));
  return error instanceof PlayLimitError
    ? {type: 'reportLimit', error}
    : {type: 'writeCue', placement};
}
