import { extraItemsApi } from '@haulyard/core/billing/settings-api';
import type { Extra } from '@haulyard/core/stops/report';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { type Binding, type Draft, Field } from '../forms';
import { IconButton, List, ListRow, Text } from '../ui';

/** Counts of the things that the hauler charges extra for. */
export function ExtrasField({
  value,
  onChange,
  ...field
}: Binding<Draft<Extra[]> | null | undefined>): ReactNode {
  const items = useApi(extraItemsApi.names, {}).data?.filter(({ archived }) => !archived) ?? [];
  if (items.length === 0) return null;
  const countOf = (id: string): number => Number(value?.find(({ itemId }) => itemId === id)?.quantity ?? 0);
  function step(itemId: string, by: number): void {
    const others = value?.filter((extra) => extra.itemId !== itemId) ?? [];
    const quantity = countOf(itemId) + by;
    onChange(quantity > 0 ? [...others, { itemId, quantity: String(quantity) }] : others);
  }
  return (
    <Field label="Extra items" optional {...field}>
      <List>
        {items.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            actions={
              <>
                <IconButton
                  kind="plain"
                  icon={Minus}
                  label={`One less: ${name}`}
                  disabled={countOf(id) === 0}
                  onPress={() => step(id, -1)}
                />
                <Text variant="heading" align="center" style={{ minWidth: 36 }}>
                  {countOf(id)}
                </Text>
                <IconButton
                  kind="plain"
                  icon={Plus}
                  label={`One more: ${name}`}
                  onPress={() => step(id, 1)}
                />
              </>
            }
          />
        ))}
      </List>
    </Field>
  );
}
