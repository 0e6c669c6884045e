import {z} from 'zod';
import {idSchema, instantSchema} from 'domain/fieldSchemas';
import {EXPORT_SPEEDS} from 'drawing/export/schedule';

const timeSchema = z.number().nonnegative();

/** Times count from the start of the recording, which is also the start of the title card. */
export const narrationSchema = z.object({
  id: idSchema,
  playId: idSchema,
  /** A name inside the narration directory, whose own path changes between app updates. */
  fileName: z.string(),
  durationMs: timeSchema,
  createdAt: instantSchema,
  /** The revision of the play that the user accepted this recording for. */
  playUpdatedAt: instantSchema,
  speed: z.literal(EXPORT_SPEEDS),
  pauses: z.array(z.object({startMs: timeSchema, endMs: timeSchema})),
});

export type Narration = z.infer<typeof narrationSchema>;
