import { type ReactNode, useState } from 'react';
import { PagedRows } from '../../records/lists';

const AT_FIRST = 50;

interface Props<Item> {
  rows: readonly Item[];
  row: (item: Item) => ReactNode;
  empty: string;
}

/** A fleet's devices, which are read at once but may be too many to draw at once. */
export function LongList<Item>({ rows, row, empty }: Props<Item>): ReactNode {
  const [shown, setShown] = useState(AT_FIRST);
  const loaded = { data: rows.slice(0, shown), error: null, refetch: () => {} };
  const more = { hasMore: rows.length > shown, loadingMore: false, loadMore: () => setShown(shown * 2) };
  return (
    <PagedRows pages={{ ...loaded, ...more }} empty={empty}>
      {row}
    </PagedRows>
  );
}
