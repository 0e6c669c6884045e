import {z} from 'zod';
import {SPORTS} from '../court';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  makeOptional,
} from '../fieldSchemas';
import {findPlayViolations} from './findPlayViolations';
import {
  MAX_CONTROL_COORDINATE,
  MAX_CUE_COUNT,
  MAX_CUE_LENGTH,
  MAX_DURATION_MS,
  MAX_EQUIPMENT_COUNT,
  MAX_LABEL_LENGTH,
  MAX_PATH_COUNT,
  MAX_PLAYER_COUNT,
  MAX_SITUATION_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_CONTROL_COORDINATE,
  MIN_DURATION_MS,
} from './limits';
import {EQUIPMENT_KINDS, PLAY_FORMATS, SHOT_TYPES, type Play} from './types';

const MAX_PIECE_COUNT =
  MAX_PLAYER_COUNT.doubles + MAX_EQUIPMENT_COUNT + MAX_CUE_COUNT;

const fractionSchema = z.number().min(0).max(1);
const orderSchema = z.int().min(0);
const pointSchema = z.object({x: fractionSchema, y: fractionSchema});
const controlCoordinateSchema = z
  .number()
  .min(MIN_CONTROL_COORDINATE)
  .max(MAX_CONTROL_COORDINATE);

const pieceFields = {
  id: idSchema,
  team: z.enum(['A', 'B', 'none']),
  label: createTextSchema(MAX_LABEL_LENGTH),
  ...pointSchema.shape,
  z: z.int(),
};

const pieceSchema = z.discriminatedUnion('kind', [
  z.object({...pieceFields, kind: z.literal('player')}),
  z.object({...pieceFields, kind: z.enum(EQUIPMENT_KINDS)}),
  z.object({
    ...pieceFields,
    kind: z.literal('cue'),
    label: createTextSchema(MAX_CUE_LENGTH),
    timing: makeOptional(
      z.object({order: orderSchema, fraction: fractionSchema}),
    ),
    pathId: makeOptional(idSchema),
  }),
]);

const pathFields = {
  id: idSchema,
  order: orderSchema,
  start: pointSchema,
  control: z.object({x: controlCoordinateSchema, y: controlCoordinateSchema}),
  end: pointSchema,
  durationMs: z.int().min(MIN_DURATION_MS).max(MAX_DURATION_MS),
  startMs: z.int().min(0),
};

const pathSchema = z.discriminatedUnion('kind', [
  z.object({
    ...pathFields,
    kind: z.literal('shot'),
    fromPieceId: makeOptional(idSchema),
    shotType: z.enum(SHOT_TYPES),
    isFeed: z.boolean(),
    bounceFraction: makeOptional(fractionSchema),
    reboundEnd: makeOptional(pointSchema),
  }),
  z.object({...pathFields, kind: z.literal('move'), fromPieceId: idSchema}),
]);

/** Checks the length first, so that an oversized array is refused without parsing its items. */
function createArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number,
) {
  return z
    .array(z.unknown())
    .max(maxLength, {abort: true})
    .pipe(z.array(itemSchema));
}

/** Rejects what `normalizePlay` cannot repair. Unknown fields are dropped. */
export const playSchema = z
  .object({
    id: idSchema,
    title: createTextSchema(MAX_TITLE_LENGTH).min(1),
    sport: z.enum(SPORTS),
    format: z.enum(PLAY_FORMATS),
    situation: createTextSchema(MAX_SITUATION_LENGTH),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    sourceTemplateId: makeOptional(idSchema),
    shareId: makeOptional(idSchema),
    deleted: z.boolean(),
    pendingFeed: makeOptional(
      z.object({pieceId: makeOptional(idSchema), ...pointSchema.shape}),
    ),
    pieces: createArraySchema(pieceSchema, MAX_PIECE_COUNT),
    paths: createArraySchema(pathSchema, MAX_PATH_COUNT),
  })
  .superRefine((play, context) => {
    for (const violation of findPlayViolations(play)) {
      context.addIssue({code: 'custom', ...violation});
    }
  }) satisfies z.ZodType<Play>;
