import { invoicesApi, MAX_BULK_ISSUE } from '@haulyard/core/billing/api';
import type { Invoice } from '@haulyard/core/billing/invoice';
import { lacksFact } from '@haulyard/core/billing/work-charges';
import { count } from '@haulyard/core/company/format';
import { sum } from '@haulyard/core/money/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useAction, useFormat, usePages } from '../api';
import { Button, confirm, Empty, QueryView, Stack, Table, Text, toast } from '../ui';
import { Figure } from './Figure';
import { ifIssuedAnyway } from './Reviews';
import { Strip } from './Strip';

const waitsFor = ({ reviews }: Invoice): string =>
  [...new Set(reviews.map(({ message }) => message))].join(' · ');

export function ReviewList(): ReactNode {
  const { money } = useFormat();
  const drafts = usePages(invoicesApi.list, { status: 'review', limit: 500 });
  const issue = useAction(invoicesApi.issueMany);
  const [selected, setSelected] = useState<string[]>([]);
  const ticked = drafts.data?.filter(({ id }) => selected.includes(id)) ?? [];
  const chosen = ticked.length > 0 ? ticked : (drafts.data?.filter((draft) => !waitsFor(draft)) ?? []);

  async function issueChosen(): Promise<void> {
    const undecided = chosen.flatMap(({ reviews }) => (reviews.some(lacksFact) ? [] : reviews));
    const question = {
      title: `Issue ${count(chosen.length, 'invoice')} for ${money(sum(chosen.map(({ total }) => total)))}?`,
      message:
        `${ifIssuedAnyway(undecided)} Each invoice is numbered and mailed to its customer, and can then only be credited or voided.`.trim(),
      action: 'Issue',
    };
    if (!(await confirm(question))) return;
    const skipped: string[] = [];
    for (let from = 0; from < chosen.length; from += MAX_BULK_ISSUE) {
      const result = await issue.run({ ids: chosen.slice(from, from + MAX_BULK_ISSUE).map(({ id }) => id) });
      if (!result) return;
      skipped.push(...result.skipped.map(({ reason }) => reason));
    }
    setSelected([]);
    const left = skipped.length > 0 ? `. Left ${skipped.length}: ${skipped[0]}` : '';
    toast(`Issued ${count(chosen.length - skipped.length, 'invoice')}${left}`);
  }

  return (
    <QueryView query={drafts}>
      {(rows) => (
        <>
          {rows.length > 0 && (
            <Strip>
              <Stack grow>
                <Text muted>Open a draft to give it what it lacks.</Text>
              </Stack>
              <Button
                kind="main"
                title={
                  chosen.length > 0
                    ? `Issue ${chosen.length} ${ticked.length > 0 ? 'selected' : 'ready'}`
                    : 'Issue selected'
                }
                disabled={chosen.length === 0}
                loading={issue.pending}
                onPress={() => void issueChosen()}
              />
            </Strip>
          )}
          <Table
            fill
            label="Drafts to review"
            rows={rows}
            more={drafts}
            selected={selected}
            onSelect={setSelected}
            to={({ id }) => `/invoices/${id}`}
            columns={[
              {
                title: 'Customer',
                flex: 2,
                cell: ({ customerName }) => customerName,
                sortBy: ({ customerName }) => customerName,
              },
              {
                title: 'Waiting for',
                flex: 3,
                sortBy: waitsFor,
                cell: (draft) => (
                  <Text lines={1} tone={waitsFor(draft) ? 'amber' : 'green'}>
                    {waitsFor(draft) || 'Ready to issue'}
                  </Text>
                ),
              },
              {
                title: 'For',
                flex: 3,
                muted: true,
                cell: ({ summary, reviews: [first] }) =>
                  summary || (first?.orderNumber && `Order ${first.orderNumber}`),
              },
              {
                title: 'Total',
                width: 110,
                align: 'right',
                cell: ({ total }) => (total ? money(total) : '—'),
                sortBy: ({ total }) => total,
              },
            ]}
            phone={(draft) => ({
              title: draft.customerName,
              subtitle: waitsFor(draft) || 'Ready to issue',
              trailing: draft.total !== 0 && <Figure amount={draft.total} />,
            })}
            empty={
              <Empty
                icon={CircleCheck}
                title="Nothing to review"
                message="A draft waits here when it lacks a price or a scale ticket, or needs your say."
              />
            }
          />
        </>
      )}
    </QueryView>
  );
}
