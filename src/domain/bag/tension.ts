import {TENSION_RANGES} from './limits';
import type {TensionUnit} from './schema';

const POUNDS_PER_UNIT = {lb: 1, kg: 2.20462};
const STEP_SIZES = {lb: 1, kg: 0.5};

/** The stepper's value for an empty field. */
const TYPICAL_TENSIONS = {lb: 52, kg: 24};

/** A converted value is rounded to one decimal. */
export function convertTension(
  tension: number,
  sourceUnit: TensionUnit,
  targetUnit: TensionUnit,
): number {
  if (sourceUnit === targetUnit) {
    return tension;
  }
  const factor = POUNDS_PER_UNIT[sourceUnit] / POUNDS_PER_UNIT[targetUnit];
  return Math.round(tension * factor * 10) / 10;
}

/** Returns the next multiple of the unit's step size in `direction`, within the unit's range. */
export function stepTension(
  tension: number,
  unit: TensionUnit,
  direction: 1 | -1,
): number {
  if (Number.isNaN(tension)) {
    return TYPICAL_TENSIONS[unit];
  }
  const stepSize = STEP_SIZES[unit];
  const round = direction === 1 ? Math.floor : Math.ceil;
  const stepped = (round(tension / stepSize) + direction) * stepSize;
  const {min, max} = TENSION_RANGES[unit];
  return Math.min(max, Math.max(min, stepped));
}
