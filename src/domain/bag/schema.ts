import {z} from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  makeOptional,
} from '../fieldSchemas';
import {
  isInRange,
  MAX_TEXT_LENGTHS,
  SPEC_RANGES,
  TENSION_RANGES,
  type NumberRange,
} from './limits';

export const TENSION_UNITS = ['lb', 'kg'] as const;
export const FEELS = ['dead', 'board', 'dialed'] as const;

export type TensionUnit = (typeof TENSION_UNITS)[number];
export type Feel = (typeof FEELS)[number];

function createSpecSchema({min, max}: NumberRange) {
  return makeOptional(z.number().min(min).max(max));
}

export const frameSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_TEXT_LENGTHS.name).min(1),
  model: makeOptional(createTextSchema(MAX_TEXT_LENGTHS.model)),
  swingWeight: createSpecSchema(SPEC_RANGES.swingWeight),
  balanceMm: createSpecSchema(SPEC_RANGES.balanceMm),
  weightG: createSpecSchema(SPEC_RANGES.weightG),
  notes: makeOptional(createTextSchema(MAX_TEXT_LENGTHS.notes)),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

const stringNameSchema = createTextSchema(MAX_TEXT_LENGTHS.stringName).min(1);

/** Checks one record. `repairLedger` makes its end agree with its start and its neighbours. */
export const stringingSchema = z
  .object({
    id: idSchema,
    frameId: idSchema,
    mains: stringNameSchema,
    crosses: stringNameSchema,
    mainsTension: z.number(),
    crossesTension: z.number(),
    unit: z.enum(TENSION_UNITS),
    strungOn: z.iso.date(),
    endedOn: makeOptional(z.iso.date()),
    endReason: makeOptional(z.enum(['restrung', 'broken'])),
    endFeel: makeOptional(z.enum(FEELS)),
    updatedAt: instantSchema,
  })
  .refine(
    ({mainsTension, crossesTension, unit}) =>
      isInRange(mainsTension, TENSION_RANGES[unit]) &&
      isInRange(crossesTension, TENSION_RANGES[unit]),
    'mainsTension and crossesTension must be within the range of unit',
  );

/** A frame with its ledger, oldest stringing first. */
export const frameRecordSchema = z.object({
  frame: frameSchema,
  stringings: z.array(stringingSchema),
});

export type Frame = z.infer<typeof frameSchema>;
export type Stringing = z.infer<typeof stringingSchema>;
export type FrameRecord = z.infer<typeof frameRecordSchema>;

/** The fields of a frame that the user enters. */
export type FrameDetails = Omit<Frame, 'id' | 'createdAt' | 'updatedAt'>;

/** What was strung, and when. */
export type StringJob = Pick<
  Stringing,
  'mains' | 'crosses' | 'mainsTension' | 'crossesTension' | 'unit' | 'strungOn'
>;
