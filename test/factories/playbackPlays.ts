import {
  addCue,
  addMove,
  addPiece,
  addShot,
  setPathDuration,
} from 'domain/play/edits';
import {MAX_PATH_COUNT} from 'domain/play/limits';
import {SHOT_TYPES, type Play} from 'domain/play/types';
import {
  addPlayers,
  createEmptyPlay,
  createPoint,
  createSinglesPlay,
} from './plays';

/** `lob` bounces, hits the far back glass and rebounds; `reply` is hit from there. */
export function createPadelPlay(): Play {
  let play = addPlayers(
    createEmptyPlay({
      sport: 'padel',
      format: 'doubles',
      title: 'Lob off the glass',
    }),
    {a1: [2.5, 8], a2: [-2.5, 8], b1: [-2.5, -3], b2: [2.5, -3]},
  );
  play = addShot(play, {
    id: 'lob',
    end: createPoint(-3, -10.5, 'padel'),
    shotType: 'lob',
  });
  play = addShot(play, {id: 'reply', end: createPoint(-2, 6, 'padel')});
  return addCue(play, {
    text: 'Let it come off the glass',
    pathId: 'lob',
    position: createPoint(-3, -9.5, 'padel'),
  });
}

/** One step without a shot: `long-move` lasts 2,000 ms, and `short-move` 1,000 ms with `cue` at its end. */
export function createFootworkPlay(): Play {
  let play = {...createSinglesPlay(), title: 'Footwork'};
  play = addMove(play, {
    id: 'long-move',
    playerId: 'player-a',
    end: createPoint(-4, 4),
  });
  play = addMove(play, {
    id: 'short-move',
    playerId: 'player-b',
    end: createPoint(3, -7),
  });
  play = setPathDuration(play, 'long-move', 2000);
  play = setPathDuration(play, 'short-move', 1000);
  return addCue(play, {
    id: 'cue',
    text: 'Split step',
    pathId: 'short-move',
    position: createPoint(3, -7),
  });
}

/** The most steps that a play can have: every path is a feed from one basket. */
export function createLongestDrill(): Play {
  let play = addPiece(createEmptyPlay({title: 'Thirty feeds'}), {
    id: 'basket',
    kind: 'basket',
    position: createPoint(0, -5),
  });
  for (let index = 0; index < MAX_PATH_COUNT; index++) {
    play = addShot(play, {
      id: `feed-${index + 1}`,
      fromPieceId: 'basket',
      end: createPoint((index % 9) - 4, 5 + (index % 7)),
      shotType: SHOT_TYPES[index % SHOT_TYPES.length],
    });
  }
  return play;
}
