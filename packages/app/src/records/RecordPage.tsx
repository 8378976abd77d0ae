import { notFound } from '@haulyard/core/contract/errors';
import type { ReactNode } from 'react';
import { goBack } from '../navigation';
import { Badge, Button, Menu, type MenuItem, Page, QueryView } from '../ui';
import type { Query } from '../ui/QueryView';
import { type Removable, type RemovalApi, useRemoval } from './useRemoval';

/** A record's own page once it has loaded, and until then a page named `noun` that says why not. */
export function RecordPage<Item>({
  noun,
  query,
  children,
}: {
  noun: string;
  query: Query<Item>;
  children: (record: Item) => ReactNode;
}): ReactNode {
  const deleted = query.error && 'status' in query.error && query.error.status === 404;
  if (query.data !== undefined && !deleted) return children(query.data);
  return (
    <Page title={noun}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}

/** One record of a list that is read whole. */
export function oneOf<Item extends { id: string }>(
  list: Query<Item[]> & { isFetching: boolean },
  id: string,
): Query<Item> {
  const data = list.data?.find((item) => item.id === id);
  return {
    data,
    error: list.data && !data && !list.isFetching ? notFound() : list.error,
    refetch: list.refetch,
  };
}

interface RecordActionsProps {
  api: RemovalApi;
  record: Removable;
  name: string;
  onEdit: () => void;
  items?: (MenuItem | false)[];
}

export function RecordActions({ api, record, name, onEdit, items = [] }: RecordActionsProps): ReactNode {
  const removal = useRemoval(api, goBack);
  return (
    <>
      <Button title="Edit" onPress={onEdit} />
      <Menu items={[...items, ...removal(record, name)]} />
    </>
  );
}

export function archivedBadge({ archived }: Removable): ReactNode {
  return archived ? <Badge label="Archived" /> : null;
}
