import type { ExtraItem } from '@haulyard/core/billing/settings';
import { extraItemsApi } from '@haulyard/core/billing/settings-api';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useFormat } from '../api';
import { FormDialog, MoneyField, TextField, useApiForm } from '../forms';
import { Button, Empty, List, ListRow, Page, QueryView } from '../ui';

export function ExtraItemsScreen(): ReactNode {
  const { money } = useFormat();
  const [editing, setEditing] = useState<Partial<ExtraItem>>();
  return (
    <Page
      title="Extra items"
      actions={<Button icon={Plus} title="Add item" onPress={() => setEditing({ name: '' })} />}
    >
      <QueryView query={useApi(extraItemsApi.list, {})}>
        {(items) =>
          items.length === 0 ? (
            <Empty
              icon={Tag}
              title="No extra items"
              message="Add what costs more to take, such as a mattress. Drivers count them at the stop, and they go on the invoice."
            />
          ) : (
            <List>
              {items.map((item) => (
                <ListRow
                  key={item.id}
                  title={item.name}
                  trailing={`${money(item.price)} each`}
                  onPress={() => setEditing(item)}
                />
              ))}
            </List>
          )
        }
      </QueryView>
      {editing && <ItemDialog item={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}

function ItemDialog({ item, onClose }: { item: Partial<ExtraItem>; onClose: () => void }): ReactNode {
  const { id } = item;
  const form = useApiForm(extraItemsApi.save, { values: item, done: 'Item saved', onDone: onClose });
  const archive = useAction(extraItemsApi.archive, { done: 'Item no longer offered', onDone: onClose });
  return (
    <FormDialog
      title="Extra item"
      form={form}
      submit="Save item"
      footer={id ? <Button kind="danger" title="Remove" onPress={() => void archive.run({ id })} /> : null}
      onClose={onClose}
    >
      <TextField label="Name" autoFocus {...form.field('name')} />
      <MoneyField label="Price each" {...form.field('price')} />
    </FormDialog>
  );
}
