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
  /** True while the plays or the bag differ from the last backup. */
  isBackupDue: z.boolean().default(true),
  /** Names this installation's backup files, and is sent nowhere. Set by the first backup. */
  installationId: z.string().nullable().default(null),
  /** For each other installation, the `createdAtMs` of its newest backup restored here in full. */
  restoredGenerations: z.record(z.string(), z.number()).default({}),
  isRestoreOfferDeclined: z.boolean().default(false),
  /** The first-use hints of the board that the user has completed. */
  completedHints: z.array(z.string()).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
