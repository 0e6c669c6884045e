import fc from 'fast-check';
import type {Play} from 'domain/play/types';
import {
  editSequenceArbitrary,
  runEditSequence,
} from '../play/support/editArbitraries';

/** Runs `checkPlay` on the results of random edit sequences. */
export function checkRandomPlays(checkPlay: (play: Play) => void): void {
  fc.assert(
    fc.property(editSequenceArbitrary, sequence => {
      const plays = runEditSequence(sequence);
      checkPlay(plays[Math.floor(plays.length / 2)]);
      checkPlay(plays[plays.length - 1]);
    }),
    {numRuns: 30},
  );
}
