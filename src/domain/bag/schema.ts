import {z} from 'zod';

export const frameSchema = z.object({id: z.string()});
export const stringingSchema = z.object({id: z.string(), frameId: z.string()});

/** A frame with its ledger. */
export const frameRecordSchema = z.object({
  frame: frameSchema,
  stringings: z.array(stringingSchema),
});

export type Frame = z.infer<typeof frameSchema>;
export type Stringing = z.infer<typeof stringingSchema>;
export type FrameRecord = z.infer<typeof frameRecordSchema>;
