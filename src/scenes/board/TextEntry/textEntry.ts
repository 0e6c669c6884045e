import type {Point} from 'domain/geometry';
import {addCue, setCueText, setPlayerLabel} from 'domain/play/edits';
import type {Play} from 'domain/play/types';
import type {CuePlacement} from '../gestures/commands';

/** The text being typed for the piece `id`. It reaches the play, as one edit, when the field closes. */
export type TextEntry = {id: string; text: string; pin: Point} & (
  {kind: 'newCue'; placement: CuePlacement} | {kind: 'cue' | 'label'}
);

/** Keeps the pin on court while its text is blank. */
const BLANK_CUE_TEXT = '…';

export function applyTextEntry(play: Play, entry: TextEntry): Play {
  const {id, text} = entry;
  switch (entry.kind) {
    case 'newCue':
      return addCue(play, {...entry.placement, id, text});
    case 'cue':
      return setCueText(play, id, text);
    case 'label':
      return setPlayerLabel(play, id, text);
  }
}

export function previewTextEntry(play: Play, entry: TextEntry): Play {
  const isBlankCue = entry.kind !== 'label' && entry.text.trim() === '';
  return applyTextEntry(
    play,
    isBlankCue ? {...entry, text: BLANK_CUE_TEXT} : entry,
  );
}
