import {z} from 'zod';

export const narrationSchema = z.object({
  id: z.string(),
  playId: z.string(),
});

export type Narration = z.infer<typeof narrationSchema>;
