import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useDebounced, useMe } from '../api';
import { useParams, useSetParams } from '../navigation';
import { Button, type ButtonProps, Chip, List, QueryView, Text, useTheme } from '../ui';
import type { Query } from '../ui/QueryView';
import type { More } from '../ui/table-types';

/** A switch that is kept in the URL, as `?add=1`, so that a link can turn it on. */
export function useFlag(name: string): [on: boolean, set: (on: boolean) => void] {
  const setParams = useSetParams();
  return [!!useParams()[name], (on) => setParams({ [name]: on ? '1' : undefined })];
}

export function FlagChip({ name, label }: { name: string; label: string }): ReactNode {
  const [on, set] = useFlag(name);
  return <Chip label={label} selected={on} onPress={() => set(!on)} />;
}

/** The words to ask the server for once typing pauses, and the props of their SearchField. */
export function useSearch(
  longest = 200,
): [q: string | undefined, field: { value: string; onChange: (text: string) => void }] {
  const [value, onChange] = useState('');
  return [useDebounced(value.trim().slice(0, longest)) || undefined, { value, onChange }];
}

export function useSizeFilter(): number | undefined {
  const { size } = useParams();
  return useMe().company.sizes.find((offered) => String(offered) === size);
}

export function SizeChips(): ReactNode {
  const chosen = useSizeFilter();
  const setParams = useSetParams();
  return useMe().company.sizes.map((size) => (
    <Chip
      key={size}
      label={`${size} yd`}
      selected={size === chosen}
      onPress={() => setParams({ size: size === chosen ? undefined : String(size) })}
    />
  ));
}

/** The rows of a paged list, within a section. */
export function PagedRows<Item>({
  pages,
  empty,
  children,
}: {
  pages: Query<Item[]> & More;
  empty: string;
  children: (item: Item) => ReactNode;
}): ReactNode {
  const list = (items: Item[]): ReactNode => (
    <List>
      {items.map(children)}
      {pages.hasMore && (
        <Button kind="quiet" title="Load more" loading={pages.loadingMore} onPress={pages.loadMore} />
      )}
    </List>
  );
  return (
    <QueryView query={pages}>
      {(items) => (items.length > 0 ? list(items) : <Text muted>{empty}</Text>)}
    </QueryView>
  );
}

/** On a phone a page's main one is the sign alone, which leaves room for the title. */
export function AddButton({ title, ...button }: ButtonProps): ReactNode {
  const [, setAdding] = useFlag('add');
  const name = useTheme().wide || button.kind !== 'main' ? { title } : { 'aria-label': title };
  return <Button icon={Plus} onPress={button.to ? undefined : () => setAdding(true)} {...name} {...button} />;
}

/** For a short list that is shown whole. */
export function archivedLast<Item extends { archived: boolean }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => Number(a.archived) - Number(b.archived));
}

/** The parts of a caption that are there, as "20 yd · Concrete". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
