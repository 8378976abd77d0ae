import type { Backup } from '@haulyard/core/backups/api';

export interface BackupTables {
  backups: Backup;
}
