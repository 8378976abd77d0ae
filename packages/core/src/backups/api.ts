import { z } from 'zod';
import { endpoint } from '../contract/endpoint';
import { Instant, Nothing } from '../contract/fields';

export const BACKUP_REASONS = {
  nightly: 'Nightly',
  asked: 'On request',
  upgrade: 'Before an upgrade',
  restore: 'Before a restore',
};
export type BackupReason = keyof typeof BACKUP_REASONS;

export const Backup = z.object({
  name: z.string(),
  reason: z.enum(Object.keys(BACKUP_REASONS) as BackupReason[]),
  madeAt: Instant,
  bytes: z.number(),
  /** Why it could not be made. */
  error: z.string().nullable(),
});
export type Backup = z.infer<typeof Backup>;

export const backupsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/backups',
    summary: "List the server's backups, the newest first",
    access: 'operator',
    topics: ['operations'],
    input: Nothing,
    output: z.object({
      backups: z.array(Backup),
      folder: z.string(),
      /** 0 where the operator has turned nightly backups off. */
      keptDays: z.int(),
      /** More than a night has passed without one. */
      overdue: z.boolean(),
    }),
  }),
  start: endpoint({
    method: 'POST',
    path: '/api/backups',
    summary: 'Start a backup now',
    access: 'operator',
    perMinute: 5,
    input: Nothing,
    output: Nothing,
  }),
};
