import { type Backup, BACKUP_REASONS, backupsApi } from '@haulyard/core/backups/api';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import type { ReactNode } from 'react';
import { useAction, useApi, useFormat, useNow } from '../api';
import { Banner, Button, Details, List, ListRow, Page, QueryView, Section, Text } from '../ui';

export function BackupsScreen(): ReactNode {
  const status = useApi(backupsApi.list, {});
  const start = useAction(backupsApi.start, { done: 'Backup started. It is listed here when it is done.' });
  return (
    <Page
      narrow
      title="Backups"
      actions={<Button kind="main" title="Back up now" onPress={() => start.run({})} />}
    >
      <QueryView query={status}>{(data) => <Backups {...data} />}</QueryView>
    </Page>
  );
}

function Backups({ backups, folder, keptDays }: OutputOf<typeof backupsApi.list>): ReactNode {
  const format = useFormat();
  const now = useNow();
  const kept = backups.filter(({ error }) => !error);
  const describe = ({ reason, bytes }: Backup): string =>
    `${BACKUP_REASONS[reason]} · ${format.number(bytes / 1e6, 1)} MB`;
  return (
    <>
      {backups[0]?.error ? (
        <Banner tone="red" title="The last backup failed">
          {backups[0].error}
        </Banner>
      ) : null}
      <Section title="Records, photos and documents">
        <Details
          items={{
            'Last backup': kept[0] ? format.ago(kept[0].madeAt, now) : 'None yet',
            Schedule: keptDays > 0 ? `Every night, kept for ${keptDays} days` : 'Turned off on this server',
            Folder: folder,
          }}
        />
        <Text muted>
          Copy this folder to another machine, so that a failed disk loses nothing. The server's secret key is
          not in it: keep a copy of that elsewhere, or you will have to reconnect QuickBooks and the other
          services after a restore.
        </Text>
      </Section>
      {kept.length > 0 && (
        <Section title="Kept">
          <List>
            {kept.map((backup) => (
              <ListRow key={backup.name} title={format.dateTime(backup.madeAt)} subtitle={describe(backup)} />
            ))}
          </List>
        </Section>
      )}
    </>
  );
}
