import { backupsApi } from '@haulyard/core/backups/api';
import type { ReactNode } from 'react';
import { useApi, useMe } from '../api';
import { Banner, Button } from '../ui';

export function OverdueBanner(): ReactNode {
  const { data } = useApi(backupsApi.list, useMe().operator ? {} : null);
  if (!data?.overdue) return null;
  return (
    <Banner flush tone="amber" action={<Button title="See backups" to="/settings/backups" />}>
      No backup was made last night.
    </Banner>
  );
}
