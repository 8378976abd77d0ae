import { type AuditEntry, auditApi } from '@haulyard/core/audit/api';
import type { ReactNode } from 'react';
import { useApi, useFormat, usePages } from '../api';
import { Button, Section, Stack, Text } from '../ui';

export function Entry({ entry }: { entry: AuditEntry }): ReactNode {
  const format = useFormat();
  return (
    <Stack gap={2}>
      <Text weight="medium">{entry.summary}</Text>
      {entry.changes.map(({ field, from, to }) => (
        <Text key={field} selectable>
          <Text muted>{field}: </Text>
          {from === null || to === null ? 'changed' : `${from} → ${to}`}
        </Text>
      ))}
      <Text variant="caption" muted>
        {entry.byName ?? 'Automatic'} · {format.dateTime(entry.at)}
      </Text>
    </Stack>
  );
}

/** Who changed what on one record. It takes no room until someone has. */
export function History({ recordId }: { recordId: string }): ReactNode {
  const { data, hasMore, loadingMore, loadMore } = usePages(
    auditApi.list,
    { recordId, limit: 10 },
    { keepPrevious: false },
  );
  if (!data?.length) return null;
  return (
    <Section title="Changes">
      {data.map((entry) => (
        <Entry key={entry.id} entry={entry} />
      ))}
      {hasMore && <Button title="Show earlier changes" loading={loadingMore} onPress={loadMore} />}
    </Section>
  );
}

export function LastChange({ recordId }: { recordId: string }): ReactNode {
  const entry = useApi(auditApi.list, { recordId, limit: 1 }, { persist: false }).data?.items[0];
  return entry && <Entry entry={entry} />;
}
