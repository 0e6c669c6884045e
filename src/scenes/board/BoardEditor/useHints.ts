import {useEffect, useState} from 'react';
import {getBall} from 'domain/play/ball';
import {getPlayers} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import type {EditKind} from '../gestures/commands';
import type {Tool} from '../gestures/snapshot';

export type Hint = Exclude<EditKind, 'other'>;

/** Where completed hints are remembered between boards. */
export interface HintStore {
  completed: readonly string[];
  onComplete: (hint: Hint) => void;
}

interface Hints {
  findHint: (play: Play, tool: Tool) => Hint | undefined;
  completeHint: (kind: EditKind) => void;
}

const COVERING_HINT_DURATION_MS = 6000;

function getApplicableHints(play: Play, tool: Tool, wasEmpty: boolean): Hint[] {
  if (tool === 'cue') {
    return play.paths.length > 0 ? ['placeCue'] : [];
  }
  if (tool === 'feed') {
    return ['placeFeed'];
  }
  if (!wasEmpty) {
    return [];
  }
  const hasPlayer = getPlayers(play).length > 0;
  const applicability: [Hint, boolean][] = [
    ['placePlayer', tool === 'player' && !hasPlayer],
    ['hitShot', getBall(play, null) !== null],
    ['movePlayer', hasPlayer],
  ];
  return applicability
    .filter(([, isApplicable]) => isApplicable)
    .map(([hint]) => hint);
}

/** The drawing hints show only on a board that had no paths when it opened. */
export function useHints(initialPlay: Play, store?: HintStore): Hints {
  const [wasEmpty] = useState(initialPlay.paths.length === 0);
  const [completed, setCompleted] = useState(store?.completed ?? []);
  return {
    findHint: (play, tool) =>
      getApplicableHints(play, tool, wasEmpty).find(
        hint => !completed.includes(hint),
      ),
    completeHint: kind => {
      if (kind !== 'other' && !completed.includes(kind)) {
        setCompleted([...completed, kind]);
        store?.onComplete(kind);
      }
    },
  };
}

/** A hint that covers a drawing leaves after a few seconds, and returns on another board. */
export function useExpiringHint(
  hint: Hint | undefined,
  play: Play,
): Hint | undefined {
  const [expired, setExpired] = useState<Hint[]>([]);
  const visibleHint = hint && !expired.includes(hint) ? hint : undefined;
  const coversDrawing = play.paths.length > 0;
  useEffect(() => {
    if (visibleHint === undefined || !coversDrawing) {
      return undefined;
    }
    const timer = setTimeout(
      () => setExpired(hints => [...hints, visibleHint]),
      COVERING_HINT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [visibleHint, coversDrawing]);
  return visibleHint;
}
