import { backupsApi } from '@haulyard/core/backups/api';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { backUp, backUpNightly, backupStatus, startBackup } from './nightly';

export const backups: Feature = {
  jobs: [backUp],
  schedules: [backUpNightly],
  routes: [
    openRoute(backupsApi.list, ({ services }) => backupStatus(services)),
    route(backupsApi.start, (work) => startBackup(work, 'asked')),
  ],
};
