import { auditApi } from '@haulyard/core/audit/api';
import { Area, AREAS } from '@haulyard/core/audit/areas';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat, useMe, usePages } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { SelectField } from '../forms';
import { useParams, useSetParams } from '../navigation';
import { Button, Dialog, Empty, Page, QueryView, Table } from '../ui';
import { Entry } from './History';

/** The records that have a screen of their own, at `/table/id`. */
const LINKED = [
  'orders',
  'customers',
  'rentals',
  'containers',
  'trucks',
  'facilities',
  'invoices',
  'payments',
];

export function ChangesScreen(): ReactNode {
  const format = useFormat();
  const { role } = useMe().user;
  const { userId, ...params } = useParams();
  const area = Area.safeParse(params.area).data;
  const setParams = useSetParams();
  const shown = { area, userId };
  const entries = usePages(auditApi.list, shown);
  const people = useApi(auditApi.people, {}).data ?? [];
  const [openId, setOpenId] = useState<number>();
  const open = entries.data?.find(({ id }) => id === openId);
  const close = (): void => setOpenId(undefined);

  const areas = Area.options.filter((one) => one !== 'settings' || role === 'admin');
  const toolbar = (
    <>
      <SelectField<string | undefined>
        hideLabel
        label="Area"
        width={175}
        options={[
          { value: undefined, label: 'Everything' },
          ...areas.map((value) => ({ value, label: AREAS[value].name })),
        ]}
        value={area}
        onChange={(value) => setParams({ area: value })}
      />
      <SelectField<string | undefined>
        hideLabel
        label="Changed by"
        width={175}
        options={[
          { value: undefined, label: 'Anyone' },
          ...people.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={userId}
        onChange={(value) => setParams({ userId: value })}
      />
    </>
  );
  return (
    <Page fill title="Change log" toolbar={toolbar} actions={<ExportButton list="changes" filter={shown} />}>
      <QueryView query={entries}>
        {(rows) => (
          <Table
            fill
            label="Changes"
            rows={rows}
            keyOf={({ id }) => String(id)}
            more={entries}
            onRowPress={({ id }) => setOpenId(id)}
            columns={[
              { title: 'When', width: 180, muted: true, cell: ({ at }) => format.dateTime(at) },
              { title: 'Who', width: 160, cell: ({ byName }) => byName ?? 'Automatic' },
              { title: 'What', flex: 1, cell: ({ summary }) => summary },
              {
                title: 'Fields',
                flex: 1,
                muted: true,
                cell: ({ changes }) =>
                  changes.map(({ field, to }) => (to ? `${field}: ${to}` : field)).join(' · '),
              },
            ]}
            phone={({ summary, byName, at }) => ({
              title: summary,
              subtitle: `${byName ?? 'Automatic'} · ${format.dateTime(at)}`,
            })}
            empty={
              <Empty
                icon={ScrollText}
                title="No changes to show"
                message="Edits are listed here as people make them."
              />
            }
          />
        )}
      </QueryView>
      {open && (
        <Dialog
          title="Change"
          onClose={close}
          footer={
            LINKED.includes(open.recordTable) && (
              <Button title="Open the record" to={`/${open.recordTable}/${open.recordId}`} onPress={close} />
            )
          }
        >
          <Entry entry={open} />
        </Dialog>
      )}
    </Page>
  );
}
