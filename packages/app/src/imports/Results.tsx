import type { ImportKind } from '@haulyard/core/imports/kinds';
import {
  isClear,
  type Line,
  placeOf,
  type Remark,
  type Report,
  VERDICT_NAMES,
} from '@haulyard/core/imports/report';
import { type ReactNode, useState } from 'react';
import { useFormat } from '../api';
import { go } from '../navigation';
import { Card, Columns, List, Stack, Stat, Table, Tabs, Text } from '../ui';

const HEADINGS: Record<ImportKind, [title: string, figure: string]> = {
  customers: ['Customer', 'Opening balance'],
  prices: ['Job', 'Price'],
  containers: ['Container', 'Dropped'],
  orders: ['Job', 'Date'],
  tickets: ['Ticket', 'Their weight'],
};

export function Results({ kind, report }: { kind: ImportKind; report: Report }): ReactNode {
  const format = useFormat();
  const [chosen, setChosen] = useState<string>();
  const { problems, notes, groups, totals } = report;
  const tabs = [
    { ...problems, label: 'Problems', view: <Remarks remarks={problems.first} /> },
    ...groups.map((group) => ({
      ...group,
      label: VERDICT_NAMES[group.verdict],
      view: <Lines kind={kind} lines={group.first} />,
    })),
  ].filter((tab) => tab.count > 0);
  const tab = tabs.find(({ label }) => label === chosen) ?? tabs[0];
  const rest = (list: { count: number; first: unknown[] }, shown = list.first.length): ReactNode =>
    list.count > shown && (
      <Text
        muted
      >{`And ${format.number(list.count - shown)} more. The full report, in the menu above, lists them all.`}</Text>
    );

  return (
    <>
      {isClear(report) && totals.length > 0 && (
        <Card>
          <Columns min={140}>
            {totals.map((total) => (
              <Stat key={total.label} {...total} />
            ))}
          </Columns>
        </Card>
      )}
      {notes.count > 0 && (
        <Stack gap={8}>
          <Text variant="heading" level={2}>
            Worth a look
          </Text>
          <Remarks remarks={notes.first.slice(0, 8)} />
          {rest(notes, 8)}
        </Stack>
      )}
      {tab && (
        <Stack>
          <Tabs
            label="Results"
            options={tabs.map(({ label, count }) => ({ value: label, label, count }))}
            value={tab.label}
            onChange={setChosen}
          />
          {tab.view}
          {rest(tab)}
        </Stack>
      )}
    </>
  );
}

function Remarks({ remarks }: { remarks: Remark[] }): ReactNode {
  return (
    <List>
      {remarks.map((remark, at) => (
        <Stack key={at} gap={2} padding={12}>
          <Text variant="caption" weight="medium" muted>
            {placeOf(remark)}
          </Text>
          <Text>{remark.message}</Text>
        </Stack>
      ))}
    </List>
  );
}

function Lines({ kind, lines }: { kind: ImportKind; lines: Line[] }): ReactNode {
  const [title, figure] = HEADINGS[kind];
  const isNumbered = kind === 'containers' || kind === 'tickets';
  return (
    <Table
      label="Results"
      rows={lines}
      keyOf={(line) => String(line.row ?? line.orderId)}
      onRowPress={lines[0]?.orderId ? (line) => go(`/orders/${line.orderId}`) : undefined}
      columns={[
        { title: 'Row', width: 60, muted: true, cell: (line) => line.row },
        { title, ...(isNumbered ? { mono: true, width: 110 } : { flex: 2 }), cell: (line) => line.title },
        { title: 'Details', flex: 3, muted: true, cell: (line) => line.detail },
        { title: figure, width: 124, align: 'right', cell: (line) => line.figure },
      ]}
      phone={(line) => ({ title: line.title, subtitle: line.detail, trailing: <Text>{line.figure}</Text> })}
    />
  );
}
