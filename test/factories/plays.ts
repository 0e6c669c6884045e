import {convertFromMeters, type Sport} from 'domain/court';
import type {Point} from 'domain/geometry';
import {createPlay, type NewPlayOptions} from 'domain/play/createPlay';
import {
  addCue,
  addMove,
  addPiece,
  addShot,
  setShotType,
} from 'domain/play/edits';
import {
  MAX_CUE_COUNT,
  MAX_CUE_LENGTH,
  MAX_EQUIPMENT_COUNT,
  MAX_PATH_COUNT,
  MAX_SITUATION_LENGTH,
  MAX_TITLE_LENGTH,
} from 'domain/play/limits';
import {getPathPointAt} from 'domain/play/pathProgress';
import {EQUIPMENT_KINDS, SHOT_TYPES, type Play} from 'domain/play/types';
import {truncateText} from 'domain/text';

const CREATED_AT = '2027-01-04T09:00:00.000Z';

/** Converts metres from the centre of the net to surface coordinates; team A plays at positive y. */
export function createPoint(
  x: number,
  y: number,
  sport: Sport = 'tennis',
): Point {
  return convertFromMeters(sport, {x, y});
}

/** An empty tennis singles court with a random id and fixed timestamps. */
export function createEmptyPlay(options: Partial<NewPlayOptions> = {}): Play {
  return {
    ...createPlay({
      sport: 'tennis',
      format: 'singles',
      title: 'Test play',
      ...options,
    }),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

/** Drops a player for each id, in order, at a position in metres. The first holds the ball. */
export function addPlayers(
  play: Play,
  positions: Record<string, [number, number]>,
): Play {
  return Object.entries(positions).reduce(
    (current, [id, [x, y]]) =>
      addPiece(current, {
        kind: 'player',
        id,
        position: createPoint(x, y, play.sport),
      }),
    play,
  );
}

/** `player-a` (label A) is ready to serve from the deuce side to `player-b` (label B). */
export function createSinglesPlay(): Play {
  return addPlayers(createEmptyPlay(), {
    'player-a': [0.9, 12.6],
    'player-b': [-3.2, -12.8],
  });
}

/** Shots `shot-1` to `shot-3` by A, B and A, with `cue-1` pinned to the first and `cue-2` to the last. */
export function createRallyPlay(overrides: Partial<Play> = {}): Play {
  let play = createSinglesPlay();
  play = addShot(play, {
    id: 'shot-1',
    end: createPoint(-3, -5.2),
    shotType: 'slice',
  });
  play = addShot(play, {
    id: 'shot-2',
    end: createPoint(-1.6, 9.6),
    shotType: 'flat',
  });
  play = addShot(play, {id: 'shot-3', end: createPoint(3.4, -10.2)});
  play = addMove(play, {
    id: 'approach',
    playerId: 'player-a',
    end: createPoint(2, 5),
  });
  play = addCue(play, {
    id: 'cue-1',
    text: 'Pull them wide',
    pathId: 'shot-1',
    position: createPoint(-4, -8),
  });
  play = addCue(play, {
    id: 'cue-2',
    text: 'Open court',
    pathId: 'shot-3',
    position: createPoint(2.8, -5.6),
  });
  return {
    ...play,
    title: 'Serve +1 wide',
    situation: '30–30, first serve',
    ...overrides,
  };
}

function createLongText(prefix: string, length: number): string {
  return (
    truncateText(`${prefix} ${'stay low and recover '.repeat(3)}`, length - 1) +
    '!'
  );
}

/** A tennis doubles play at every limit: 4 players, 30 paths, 20 equipment pieces, 30 cues, longest texts. */
export function createLargestPlay(overrides: Partial<Play> = {}): Play {
  let play = addPlayers(createEmptyPlay({format: 'doubles'}), {
    'player-a1': [2.8, 12.6],
    'player-a2': [-2.6, 3],
    'player-b1': [-3.9, -12.6],
    'player-b2': [2.2, -6.2],
  });
  for (let index = 0; play.paths.length < MAX_PATH_COUNT; index++) {
    const id = `shot-${index + 1}`;
    const depth = 4 + ((index * 5) % 8);
    const end = createPoint(
      ((index * 4) % 9) - 4,
      index % 2 === 0 ? -depth : depth,
    );
    play = setShotType(
      addShot(play, {id, end}),
      id,
      SHOT_TYPES[index % SHOT_TYPES.length],
    );
  }
  for (let index = 0; index < MAX_EQUIPMENT_COUNT; index++) {
    play = addPiece(play, {
      id: `equipment-${index + 1}`,
      kind: EQUIPMENT_KINDS[index % EQUIPMENT_KINDS.length],
      position: createPoint(index % 2 === 0 ? -6.6 : 6.6, index * 1.3 - 12.4),
    });
  }
  for (let index = 0; index < MAX_CUE_COUNT; index++) {
    const path = play.paths[index];
    play = addCue(play, {
      id: `cue-${index + 1}`,
      text: createLongText(`Cue ${index + 1}:`, MAX_CUE_LENGTH),
      pathId: path.id,
      position: getPathPointAt(path, 0.2 + (index % 4) * 0.2),
    });
  }
  return {
    ...play,
    title: createLongText('Largest play:', MAX_TITLE_LENGTH),
    situation: createLongText('Deuce:', MAX_SITUATION_LENGTH),
    ...overrides,
  };
}
