import fc from 'fast-check';
import {SPORTS} from 'domain/court';
import * as edits from 'domain/play/edits';
import {PlayLimitError} from 'domain/play/PlayLimitError';
import {getCues, getPlayers, getShots} from 'domain/play/records';
import {
  EQUIPMENT_KINDS,
  PLAY_FORMATS,
  SHOT_TYPES,
  type Play,
} from 'domain/play/types';
import {createEmptyPlay} from '../../../../factories/plays';

/** Reaches beyond the surface, as a finger can, and often lands on the net or an edge. */
const coordinateArbitrary = fc.oneof(
  {
    weight: 9,
    arbitrary: fc
      .noBias(fc.integer({min: -10000, max: 110000}))
      .map(value => value / 100000),
  },
  fc.constantFrom(0, 0.5, 1),
);

const argumentsArbitrary = fc.record({
  point: fc.record({x: coordinateArbitrary, y: coordinateArbitrary}),
  index: fc.nat(59),
  otherIndex: fc.nat(59),
  activeOrder: fc.option(fc.nat(8), {freq: 2}),
  text: fc.oneof(
    fc.string({unit: 'binary', maxLength: 70}),
    fc.constant('\ud83c \u0000'),
  ),
});

type EditArguments =
  typeof argumentsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

function pickId(records: {id: string}[], index: number): string {
  return records.length > 0 ? pickItem(records, index).id : 'missing';
}

function createTiming({activeOrder, point}: EditArguments) {
  return activeOrder === null ? null : {order: activeOrder, fraction: point.x};
}

const EDITS = {
  addPlayer: (play, {point}) =>
    edits.addPiece(play, {kind: 'player', position: point}),
  addEquipment: (play, {point, index}) =>
    edits.addPiece(play, {
      kind: pickItem(EQUIPMENT_KINDS, index),
      position: point,
    }),
  addShot: (play, {point, activeOrder}) =>
    edits.addShot(play, {end: point, activeOrder}),
  addShotFromPiece: (play, {point, activeOrder, index}) =>
    edits.addShot(play, {
      end: point,
      activeOrder,
      fromPieceId: pickId(play.pieces, index),
    }),
  addMove: (play, {point, activeOrder, index}) =>
    edits.addMove(play, {
      end: point,
      activeOrder,
      playerId: pickId(getPlayers(play), index),
    }),
  addPinnedCue: (play, {point, text, index}) =>
    edits.addCue(play, {
      text,
      position: point,
      pathId: pickId(play.paths, index),
    }),
  addTimedCue: (play, values) =>
    edits.addCue(play, {
      text: values.text,
      position: values.point,
      timing: createTiming(values),
    }),
  placeFeed: (play, {point, index}) =>
    edits.placeFeed(play, {
      position: point,
      pieceId: pickId(play.pieces, index),
    }),
  removePendingFeed: play => edits.removePendingFeed(play),
  movePiece: (play, {point, index}) =>
    edits.movePiece(play, pickId(play.pieces, index), point),
  deletePiece: (play, {index}) =>
    edits.deletePiece(play, pickId(play.pieces, index)),
  setPlayerLabel: (play, {index, text}) =>
    edits.setPlayerLabel(play, pickId(play.pieces, index), text),
  setPlayerTeam: (play, {index, point}) =>
    edits.setPlayerTeam(
      play,
      pickId(play.pieces, index),
      point.y > 0.5 ? 'A' : 'B',
    ),
  reshapePath: (play, {point, index}) =>
    edits.reshapePath(play, pickId(play.paths, index), point),
  straightenPath: (play, {index}) =>
    edits.straightenPath(play, pickId(play.paths, index)),
  movePathEnd: (play, {point, index}) =>
    edits.movePathEnd(play, pickId(play.paths, index), point),
  moveReboundEnd: (play, {point, index}) =>
    edits.moveReboundEnd(play, pickId(getShots(play), index), point),
  moveBounce: (play, {point, index}) =>
    edits.moveBounce(play, pickId(play.paths, index), point),
  toggleBounce: (play, {index}) =>
    edits.toggleBounce(play, pickId(play.paths, index)),
  setPathDuration: (play, {point, index}) =>
    edits.setPathDuration(play, pickId(play.paths, index), point.x * 3333),
  setShotType: (play, {index, otherIndex}) =>
    edits.setShotType(
      play,
      pickId(play.paths, index),
      pickItem(SHOT_TYPES, otherIndex),
    ),
  setShotHitter: (play, {index, otherIndex}) =>
    edits.setShotHitter(
      play,
      pickId(getShots(play), index),
      pickId(getPlayers(play), otherIndex),
    ),
  deletePath: (play, {index}) =>
    edits.deletePath(play, pickId(play.paths, index)),
  moveCue: (play, {point, index, otherIndex}) =>
    edits.moveCue(play, pickId(getCues(play), index), point, otherIndex / 4),
  setCueText: (play, {index, text}) =>
    edits.setCueText(play, pickId(getCues(play), index), text),
  setCueTiming: (play, values) =>
    edits.setCueTiming(
      play,
      pickId(getCues(play), values.index),
      createTiming(values),
    ),
  setTitle: (play, {text}) => edits.setTitle(play, text),
  setSituation: (play, {text}) => edits.setSituation(play, text),
  mirrorPlay: play => edits.mirrorPlay(play),
} satisfies Record<string, (play: Play, values: EditArguments) => Play>;

type EditName = keyof typeof EDITS;

export interface RandomEdit {
  name: EditName;
  values: EditArguments;
}

/** Drawing is weighted up, so that sequences build long rallies for the other edits to change. */
const editArbitrary: fc.Arbitrary<RandomEdit> = fc.record({
  name: fc.oneof(
    {
      weight: 2,
      arbitrary: fc.constantFrom<EditName>(
        'addPlayer',
        'addShot',
        'addShot',
        'addMove',
      ),
    },
    {
      weight: 3,
      arbitrary: fc.noBias(
        fc.constantFrom(...(Object.keys(EDITS) as EditName[])),
      ),
    },
  ),
  values: argumentsArbitrary,
});

function applyEdit(play: Play, {name, values}: RandomEdit): Play {
  try {
    return EDITS[name](play, values);
  } catch (error) {
    if (error instanceof PlayLimitError) {
      return play;
    }
    throw error;
  }
}

export const editSequenceArbitrary = fc.record({
  sport: fc.constantFrom(...SPORTS),
  format: fc.constantFrom(...PLAY_FORMATS),
  randomEdits: fc.array(editArbitrary, {maxLength: 90, size: 'max'}),
});

/** Returns the empty play followed by the play after each edit. */
export function runEditSequence({
  randomEdits,
  ...court
}: Pick<Play, 'sport' | 'format'> & {randomEdits: RandomEdit[]}): Play[] {
  const plays = [createEmptyPlay(court)];
  for (const edit of randomEdits) {
    plays.push(applyEdit(plays[plays.length - 1], edit));
  }
  return plays;
}
