import { Dimension, Only, SheetName, SHEETS } from '@haulyard/core/reports/sheets';
import type { ReactNode } from 'react';
import { useParams, useSetParams } from '../navigation';
import { optionsOf, Page, Spacer, Tabs } from '../ui';
import { RangePicker, RefusedRange, useRange } from './RangePicker';
import { ExportSheet, SheetTable } from './SheetTable';

const NARROWINGS: Partial<Record<SheetName, Partial<Record<Only, string>>>> = {
  jobs: { revenue: 'Invoiced', drafted: 'In drafts', unpriced: 'No price', untimed: 'Not timed' },
  stops: { jobs: 'Completed', late: 'Not on time', failures: 'Failed', siteVisits: 'Timed on site' },
  loads: { unweighed: 'No weight', uncosted: 'No tipping cost' },
};

/** The rows behind a figure, or behind one row of a breakdown. */
export function RowsScreen(): ReactNode {
  const params = useParams();
  const setParams = useSetParams();
  const chosen = useRange();
  const sheet = SheetName.catch('jobs').parse(params.sheet);
  const only = Only.safeParse(params.only).data;
  const query = { sheet, ...chosen.range, only, by: Dimension.safeParse(params.by).data, key: params.group };
  const narrowings = optionsOf<string>({ ...NARROWINGS[sheet] });
  return (
    <Page
      fill
      title={SHEETS[sheet].title}
      subtitle={params.name}
      actions={<ExportSheet query={query} />}
      toolbar={
        <>
          {narrowings.length > 0 && (
            <>
              <Tabs
                label="Rows"
                options={[{ value: undefined, label: 'All' }, ...narrowings]}
                value={only}
                onChange={(next) => setParams({ only: next })}
              />
              <Spacer />
            </>
          )}
          <RangePicker {...chosen} />
        </>
      }
    >
      {chosen.problem ? (
        <RefusedRange problem={chosen.problem} />
      ) : (
        <SheetTable key={sheet} fill query={query} />
      )}
    </Page>
  );
}
