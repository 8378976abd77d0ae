import { alertsApi } from '@haulyard/core/alerts/api';
import { count } from '@haulyard/core/company/format';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useAction, useApi, useNow, usePages } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { useParams, useSetParams } from '../navigation';
import { Button, Empty, List, Page, QueryView, Tabs } from '../ui';
import { AlertRow } from './AlertRow';

export function AlertsScreen(): ReactNode {
  const closed = useParams().show === 'closed';
  const setParams = useSetParams();
  const shown = { closed };
  const alerts = usePages(alertsApi.list, shown, { keepPrevious: false });
  const open = useApi(alertsApi.summary, {}).data?.open;
  const now = useNow();
  const ids = alerts.data?.map(({ id }) => id) ?? [];
  const dismiss = useAction(alertsApi.dismiss, {
    confirm: {
      title: `Dismiss ${count(ids.length, 'alert')}?`,
      message: 'They move to Closed. What they are about stays as it is.',
      action: 'Dismiss',
    },
  });

  return (
    <Page
      narrow
      title="Alerts"
      actions={
        <>
          <ExportButton list="alerts" filter={shown} />
          {!closed && ids.length > 1 && (
            <Button title="Dismiss all" onPress={() => void dismiss.run({ ids })} />
          )}
        </>
      }
      toolbar={
        <Tabs
          label="Alerts to show"
          value={closed}
          onChange={(chosen) => setParams({ show: chosen ? 'closed' : undefined })}
          options={[
            { value: false, label: 'Open', count: open },
            { value: true, label: 'Closed' },
          ]}
        />
      }
    >
      <QueryView query={alerts}>
        {(rows) =>
          rows.length === 0 ? (
            <Empty
              icon={Bell}
              title={closed ? 'No closed alerts' : 'Nothing needs attention'}
              message="Full containers, failed stops, truck defects and silent sensors show here as they happen."
            />
          ) : (
            <List>
              {rows.map((alert) => (
                <AlertRow key={alert.id} alert={alert} now={now} />
              ))}
            </List>
          )
        }
      </QueryView>
      {alerts.hasMore && <Button title="Load more" loading={alerts.loadingMore} onPress={alerts.loadMore} />}
    </Page>
  );
}
