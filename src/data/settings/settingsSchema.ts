import {z} from 'zod';
import {SPORTS} from 'domain/court';

/** In code points; the server has the same limit. */
export const MAX_SHARE_NAME_LENGTH = 40;

export const settingsSchema = z.object({
  isPro: z.boolean().default(false),
  shareName: z.string().nullable().default(null),
  darkMode: z.boolean().default(false),
  defaultSport: z.enum(SPORTS).default('tennis'),
  statsEnabled: z.boolean().default(true),
  lastBackupAt: z.iso.datetime().nullable().default(null),
  /** The first-use hints of the board that the user has completed. */
  completedHints: z.array(z.string()).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
