import { reportsApi, type SheetQuery } from '@haulyard/core/reports/api';
import { type Field, sheetFileName, SHEETS } from '@haulyard/core/reports/sheets';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { usePages } from '../api';
import { saveDownload } from '../files';
import { Card, Empty, QueryView, Section, type Sort, Table, Text } from '../ui';
import { presentation } from './presentation';
import { SaveButton } from './SaveButton';
import { urlOfRow } from './views';

/** Distance grows with no hint to say so, hence the interval. */
export const LIVE = { keepPrevious: true, persist: false, refetchInterval: 60_000 };

export function ExportSheet({ query }: { query: SheetQuery }): ReactNode {
  return (
    <SaveButton
      kind="quiet"
      icon={Download}
      aria-label={`Export ${SHEETS[query.sheet].title.toLowerCase()} as CSV`}
      save={() => saveDownload(reportsApi.csv, query, `${sheetFileName(query)}.csv`)}
    />
  );
}

export function SheetSection({ query }: { query: SheetQuery }): ReactNode {
  return (
    <Section title={SHEETS[query.sheet].title} actions={<ExportSheet query={query} />}>
      <SheetTable query={query} />
    </Section>
  );
}

export function SheetTable({ query, fill }: { query: SheetQuery; fill?: boolean }): ReactNode {
  const sheet = SHEETS[query.sheet];
  const [sort, setSort] = useState<Sort>({ key: sheet.sort, descending: true });
  const order = { sort: sort.key as Field, ascending: !sort.descending };
  const pages = usePages(
    reportsApi.sheet,
    { ...query, ...order, limit: fill ? 100 : query.sheet === 'periods' ? 12 : 8 },
    LIVE,
  );
  const empty = fill ? (
    <Empty title="Nothing in this period" message="Choose other dates." />
  ) : (
    <Card padding={24} align="center">
      <Text muted>Nothing to list</Text>
    </Card>
  );
  return (
    <QueryView query={pages}>
      {(rows) => (
        <Table
          {...presentation(sheet, rows, sheet.sortable ?? sheet.fields)}
          {...{ fill, sort, empty }}
          label={sheet.title}
          to={(row) => urlOfRow(query, row)}
          onSort={setSort}
          more={pages}
        />
      )}
    </QueryView>
  );
}
