import {convertFromMeters, COURT_DIMENSIONS, type Sport} from '../court';
import {createId} from '../createId';
import {isDeepEqual} from '../isDeepEqual';
import {normalizeTextLine} from '../text';
import {addPiece} from './edits/pieces';
import {MAX_TITLE_LENGTH} from './limits';
import type {Play, PlayFormat} from './types';

export interface NewPlayOptions {
  sport: Sport;
  format: PlayFormat;
  title: string;
}

function createIdentity(title: string) {
  const normalizedTitle = normalizeTextLine(title, MAX_TITLE_LENGTH);
  if (normalizedTitle === '') {
    throw new RangeError('title must not be blank');
  }
  const now = new Date().toISOString();
  return {
    id: createId(),
    title: normalizedTitle,
    createdAt: now,
    updatedAt: now,
    shareId: null,
    deleted: false,
  };
}

/** Returns an empty court. A padel play is doubles whatever `format` is. */
export function createPlay({sport, format, title}: NewPlayOptions): Play {
  return {
    ...createIdentity(title),
    sport,
    format: sport === 'padel' ? 'doubles' : format,
    situation: '',
    sourceTemplateId: null,
    pendingFeed: null,
    pieces: [],
    paths: [],
  };
}

/** Returns a court with a basket in the far half, holding the ball, and a player at the near end. */
export function createDrill(options: NewPlayOptions): Play {
  const {sport} = options;
  const baselineDepth = COURT_DIMENSIONS[sport].courtLength / 2;
  const playerDepth = baselineDepth * (sport === 'padel' ? 0.8 : 1.04);
  const withBasket = addPiece(createPlay(options), {
    kind: 'basket',
    position: convertFromMeters(sport, {x: 0, y: -0.65 * baselineDepth}),
  });
  return addPiece(withBasket, {
    kind: 'player',
    position: convertFromMeters(sport, {x: 0, y: playerDepth}),
  });
}

/** Returns an unshared copy with a new id and timestamps. `title` is truncated to its limit. */
export function duplicatePlay(play: Play, title: string): Play {
  return {...play, ...createIdentity(title)};
}

function getContent(play: Play) {
  const {title, situation, sport, format, pendingFeed, pieces, paths} = play;
  return {title, situation, sport, format, pendingFeed, pieces, paths};
}

/** Compares what a viewer sees; the play's id, timestamps, origin and deletion are ignored. */
export function hasSameContent(first: Play, second: Play): boolean {
  return isDeepEqual(getContent(first), getContent(second));
}
