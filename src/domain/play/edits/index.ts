// Every edit is pure. It returns a normalized play, or its argument when nothing changes, and leaves
// `updatedAt` to the store. An unknown id changes nothing; a limit throws `PlayLimitError`.
export {addMove, getMoveOrder, type NewMove} from './addMove';
export {addShot, type NewShot} from './addShot';
export {addCue, moveCue, setCueText, setCueTiming, type NewCue} from './cues';
export {placeFeed, removePendingFeed} from './feeds';
export {movePathEnd, moveReboundEnd} from './pathEnds';
export {
  deletePath,
  reshapePath,
  setPathDuration,
  straightenPath,
} from './paths';
export {
  addPiece,
  deletePiece,
  movePiece,
  setPlayerLabel,
  setPlayerTeam,
  type NewPiece,
} from './pieces';
export {moveBounce, setShotHitter, setShotType, toggleBounce} from './shots';
export {clearPlay, mirrorPlay, setSituation, setTitle} from './wholePlay';
