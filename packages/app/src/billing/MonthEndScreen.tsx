import { monthEndFileName, summariesOf, type Summary } from '@haulyard/core/billing/month-end';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import { count } from '@haulyard/core/company/format';
import { rangeName } from '@haulyard/core/reports/range';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useApi, useFormat, useMe } from '../api';
import { saveDownload } from '../files';
import { dotted } from '../records/lists';
import { RangePicker, RefusedRange, useRange } from '../reports/RangePicker';
import { SaveButton } from '../reports/SaveButton';
import { Banner, Button, Columns, Page, QueryView, Section, Table, Text } from '../ui';
import { Journal } from './Journal';

/** What a bookkeeper closes a period with, by the dates in the books. */
export function MonthEndScreen(): ReactNode {
  const format = useFormat();
  const { country } = useMe().company;
  const chosen = useRange('lastMonth');
  const { range, problem } = chosen;
  const period = useApi(receivablesApi.monthEnd, range, { persist: false });
  return (
    <Page
      title="Month end"
      actions={
        <SaveButton
          kind="quiet"
          icon={Download}
          aria-label="Export the month end as CSV"
          disabled={!!problem}
          save={() => saveDownload(receivablesApi.monthEndCsv, range, `${monthEndFileName(range)}.csv`)}
        />
      }
      toolbar={
        <>
          <RangePicker {...chosen} />
          {chosen.preset && <Text muted>{rangeName(range, format)}</Text>}
        </>
      }
    >
      {problem ? (
        <RefusedRange problem={problem} />
      ) : (
        <QueryView query={period}>
          {(sums) => {
            const tables = summariesOf(sums, country).map((one) => <SummaryTable key={one.title} {...one} />);
            const waiting = dotted(
              sums.drafted !== 0 && `${format.money(sums.drafted)} in drafts`,
              sums.unpriced > 0 && `${count(sums.unpriced, 'order')} with no price`,
            );
            return (
              <>
                {waiting !== '' && (
                  <Banner
                    tone="amber"
                    action={<Button size="small" title="See drafts" to="/billing?status=draft" />}
                  >
                    Not yet invoiced: {waiting}
                  </Banner>
                )}
                <Columns min={440} gap={24}>
                  {tables.slice(0, 2)}
                </Columns>
                <Columns min={440} gap={24}>
                  {tables.slice(2)}
                </Columns>
                <Journal range={range} />
              </>
            );
          }}
        </QueryView>
      )}
    </Page>
  );
}

function SummaryTable({ title, headings: [first, ...headings], rows }: Summary): ReactNode {
  const { money } = useFormat();
  type Line = (typeof rows)[number];
  const text = ({ isTotal }: Line, words: string): ReactNode => (
    <Text weight={isTotal ? 'semibold' : undefined}>{words}</Text>
  );
  const amount = ({ amounts }: Line, at: number): string => (amounts[at] === null ? '' : money(amounts[at]!));
  const last = headings.length - 1;
  return (
    <Section title={title}>
      <Table
        label={title}
        rows={rows}
        keyOf={({ label }) => label}
        columns={[
          { title: first!, cell: (row) => text(row, row.label) },
          ...headings.map((heading, at) => ({
            title: heading,
            width: 108,
            align: 'right' as const,
            cell: (row: Line) => text(row, amount(row, at)),
          })),
        ]}
        phone={(row) => ({
          title: text(row, row.label),
          subtitle: dotted(
            ...headings.slice(0, last).map((name, at) => !!row.amounts[at] && `${name} ${amount(row, at)}`),
          ),
          trailing: text(row, amount(row, last)),
        })}
      />
    </Section>
  );
}
