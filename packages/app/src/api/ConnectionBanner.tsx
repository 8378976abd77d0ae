import { dateIn } from '@haulyard/core/calendar/dates';
import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from '../store';
import { Banner } from '../ui/Banner';
import { connection } from './connection';
import { useFormat, useMe, useToday } from './hooks';

export function ConnectionBanner(): ReactNode {
  const { state } = useStore(connection);
  const queries = useQueryClient().getQueryCache();
  const format = useFormat();
  const today = useToday();
  const { timezone } = useMe().company;
  if (state === 'online') return null;

  const updated = new Date(Math.max(0, ...queries.getAll().map((query) => query.state.dataUpdatedAt)));
  const when = dateIn(timezone, updated) === today ? format.time(updated) : format.dateTime(updated);
  const cause = state === 'offline' ? "Can't reach the server." : "Can't sign in right now.";
  return (
    <Banner flush tone="amber" icon={CloudOff}>
      {updated.getTime() > 0 ? `${cause} Last updated ${when}.` : `${cause} Trying again.`}
    </Banner>
  );
}
