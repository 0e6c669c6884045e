export interface NumberRange {
  min: number;
  max: number;
}

/** In code points. */
export const MAX_TEXT_LENGTHS = {
  name: 40,
  model: 60,
  notes: 500,
  stringName: 60,
} as const;

/** Wide enough for junior, padel and pickleball frames. Swing weight is in kg·cm². */
export const SPEC_RANGES = {
  weightG: {min: 100, max: 600},
  swingWeight: {min: 50, max: 600},
  balanceMm: {min: 100, max: 500},
} as const;

export type SpecName = keyof typeof SPEC_RANGES;

export const SPEC_NAMES = Object.keys(SPEC_RANGES) as SpecName[];

export const TENSION_RANGES = {
  lb: {min: 20, max: 90},
  kg: {min: 10, max: 40},
} as const;

export function isInRange(value: number, {min, max}: NumberRange): boolean {
  return value >= min && value <= max;
}
