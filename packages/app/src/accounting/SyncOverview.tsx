import { accountingApi, type AccountingStatus, type Connection } from '@haulyard/core/accounting/api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useApi, useFormat, useNow } from '../api';
import { Banner, Card, Columns, Empty, Link, List, QueryView, Row, Section, Stack, Stat, Text } from '../ui';
import { ConnectButton } from './ConnectButton';
import { Fixes } from './Fixes';
import { SyncNow } from './SyncNow';

const SCREENS = { customer: 'customers', invoice: 'invoices', creditUse: 'invoices', payment: 'payments' };

export function StandInBanner({ url }: { url?: string | null }): ReactNode {
  return url ? (
    <Banner
      tone="blue"
      title="This is a stand-in, not the real QuickBooks"
      action={<Link href={url}>Open it</Link>}
    >
      Take it down, end its access or enter a payment there, and watch what the sync does.
    </Banner>
  ) : null;
}

export function SyncOverview({
  connection,
  pending,
  errors,
}: Pick<AccountingStatus, 'pending' | 'errors'> & { connection: Connection }): ReactNode {
  const { status, syncedAt, retryAt, failure } = connection;
  const format = useFormat();
  const now = useNow();
  const problems = useApi(accountingApi.problems, {});
  return (
    <>
      {status !== 'connected' ? (
        <Banner
          tone="red"
          title={
            status === 'expired' ? "QuickBooks has ended Haulyard's access" : 'QuickBooks is disconnected'
          }
          action={<ConnectButton kind="main" title="Reconnect" />}
        >
          {status === 'expired'
            ? 'Nothing is lost. What waits is sent once an admin reconnects.'
            : 'What waits is kept. Once an admin reconnects, Sync now sends it.'}
        </Banner>
      ) : retryAt ? (
        <Banner
          tone="amber"
          title="QuickBooks is busy or down"
        >{`Haulyard tries again at ${format.time(retryAt)}.`}</Banner>
      ) : failure ? (
        <Banner tone="amber" title="Payments entered in QuickBooks could not be fetched">
          {failure}
        </Banner>
      ) : null}
      <Section
        title="Sync"
        description={syncedAt ? `Last synced ${format.ago(syncedAt, now)}.` : 'Nothing has been synced yet.'}
        actions={<SyncNow titled />}
      >
        <Card>
          <Columns min={100}>
            <Stat label="Waiting to go" value={format.number(pending)} />
            <Stat
              label="Need attention"
              value={format.number(errors)}
              tone={errors > 0 ? 'red' : undefined}
            />
          </Columns>
        </Card>
      </Section>
      <QueryView query={problems}>
        {(all) =>
          all.length === 0 ? (
            pending === 0 &&
            status === 'connected' &&
            !retryAt &&
            !failure && <Empty icon={CircleCheck} title="Everything is in QuickBooks" />
          ) : (
            <List>
              {all.map((problem) => (
                <Stack key={problem.kind + problem.recordId} gap={8} padding={12}>
                  <Row wrap>
                    <Link to={`/${SCREENS[problem.kind]}/${problem.recordId}`}>{problem.title}</Link>
                    <Text muted>{problem.customerName}</Text>
                  </Row>
                  <Text>{problem.error}</Text>
                  {status === 'connected' && <Fixes problem={problem} />}
                </Stack>
              ))}
            </List>
          )
        }
      </QueryView>
    </>
  );
}
