import type { ReactNode } from 'react';
import type { ListRowProps } from './ListRow';

export interface Column<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** Pixels. Without it the column shares the room that is left, by `flex`. */
  width?: number;
  flex?: number;
  align?: 'right';
  mono?: boolean;
  muted?: boolean;
  /** Left out in a small window, so that the others can be read. */
  minor?: boolean;
  /** Makes it sortable here, among the rows that are loaded. */
  sortBy?: (item: Item) => string | number | null;
  /** Makes it sortable by the server: the key is given to `onSort`. */
  sortKey?: string;
}

export interface Sort {
  key: string;
  descending: boolean;
}

/** `usePages` gives these three. */
export interface More {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

export interface TableProps<Item> {
  label: string;
  rows: readonly Item[];
  columns: readonly (Column<Item> | false)[];
  /** By default the row's `id`. */
  keyOf?: (item: Item) => string;
  /** The URL that a row opens. The row is marked while that URL is open. */
  to?: (item: Item) => string;
  onRowPress?: (item: Item) => void;
  /** The two-line row for a phone or a side panel. Without it, the columns scroll sideways. */
  phone?: (item: Item) => Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'trailing'>;
  /** A menu or button at the end of each row. */
  actions?: (item: Item) => ReactNode;
  actionsWidth?: number;
  selected?: readonly string[];
  onSelect?: (keys: string[]) => void;
  sort?: Sort;
  onSort?: (sort: Sort) => void;
  more?: More;
  empty?: ReactNode;
  /** Fills a `<Page fill>` and draws only the rows in view. */
  fill?: boolean;
}
