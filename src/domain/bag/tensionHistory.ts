import {countDays} from './calendarDay';
import {getOutcome, type Outcome} from './ledger';
import type {Frame, FrameRecord, Stringing, TensionUnit} from './schema';
import {isSameName} from './stringNames';
import {convertTension} from './tension';

export const MIN_SAMPLE_COUNT = 3;

/** One finished stringing. `tension` is that of the mains. */
export interface TensionSample {
  tension: number;
  lifespanDays: number;
  outcome: Outcome;
}

export interface TensionHistory {
  /** The frame's latest stringing, whose strings and unit every sample has. */
  current: Stringing;
  samples: TensionSample[];
  /** How many frames the samples come from. */
  frameCount: number;
}

export interface TensionSummary {
  /** Whether the figures cover only the dialed samples. They cover all if none is dialed. */
  isDialed: boolean;
  minTension: number;
  maxTension: number;
  medianLifespanDays: number;
}

function isSameModel(first: Frame, second: Frame): boolean {
  if (!first.model || !second.model) {
    return first.id === second.id;
  }
  return isSameName(first.model, second.model);
}

function hasSameStrings(first: Stringing, second: Stringing): boolean {
  return (
    isSameName(first.mains, second.mains) &&
    isSameName(first.crosses, second.crosses)
  );
}

/** Returns no sample for an open stringing. */
function createSamples(
  stringing: Stringing,
  unit: TensionUnit,
): TensionSample[] {
  if (stringing.endedOn === null) {
    return [];
  }
  return [
    {
      tension: convertTension(stringing.mainsTension, stringing.unit, unit),
      lifespanDays: countDays(stringing.strungOn, stringing.endedOn),
      outcome: getOutcome(stringing),
    },
  ];
}

/** Collects the finished stringings with `record`'s current strings, from all frames of its model. */
export function getTensionHistory(
  record: FrameRecord,
  bag: FrameRecord[],
): TensionHistory | null {
  const current = record.stringings.at(-1);
  if (current === undefined) {
    return null;
  }
  const samplesByFrame = bag
    .filter(({frame}) => isSameModel(frame, record.frame))
    .map(({stringings}) =>
      stringings
        .filter(stringing => hasSameStrings(stringing, current))
        .flatMap(stringing => createSamples(stringing, current.unit)),
    )
    .filter(samples => samples.length > 0);
  return {
    current,
    samples: samplesByFrame.flat(),
    frameCount: samplesByFrame.length,
  };
}

function sortNumbers(values: number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

function getMedian(values: number[]): number {
  const sorted = sortNumbers(values);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** `samples` must not be empty. */
export function summarizeSamples(samples: TensionSample[]): TensionSummary {
  const dialedSamples = samples.filter(({outcome}) => outcome === 'dialed');
  const isDialed = dialedSamples.length > 0;
  const summarized = isDialed ? dialedSamples : samples;
  const tensions = sortNumbers(summarized.map(({tension}) => tension));
  return {
    isDialed,
    minTension: tensions[0],
    maxTension: tensions[tensions.length - 1],
    medianLifespanDays: Math.round(
      getMedian(summarized.map(({lifespanDays}) => lifespanDays)),
    ),
  };
}
