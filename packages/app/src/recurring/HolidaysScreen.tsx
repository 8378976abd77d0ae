import { recurringApi } from '@haulyard/core/recurring/api';
import type { Holiday } from '@haulyard/core/recurring/visits';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAction, useApi, useFormat } from '../api';
import { Checkbox, DateField, Form, TextField, useApiForm } from '../forms';
import { dotted } from '../records/lists';
import { Columns, IconButton, List, ListRow, Page, QueryView, Section, Text } from '../ui';

export function HolidaysScreen(): ReactNode {
  const format = useFormat();
  const holidays = useApi(recurringApi.holidays, {});
  const remove = useAction(recurringApi.removeHoliday, { done: 'Holiday removed' });
  const form = useApiForm(recurringApi.addHoliday, {
    values: { name: '', date: '', yearly: false },
    done: 'Holiday added',
  });
  const row = ({ id, name, date, yearly }: Holiday & { id: string }): ReactNode => {
    const confirm = {
      title: `Remove ${name}?`,
      message: 'Recurring orders go back to that day.',
      action: 'Remove',
      danger: true,
    };
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={dotted(format.date(date), yearly && 'every year')}
        actions={
          <IconButton
            icon={Trash}
            label={`Remove ${name}`}
            onPress={() => void remove.run({ id }, { confirm })}
          />
        }
      />
    );
  };
  return (
    <Page title="Holidays">
      <Text muted>
        On these days each recurring service moves its visit, skips it or goes anyway, as you set it.
      </Text>
      <QueryView query={holidays}>{(rows) => rows.length > 0 && <List>{rows.map(row)}</List>}</QueryView>
      <Section title="Add a holiday">
        <Form form={form} submit="Add holiday">
          <Columns>
            <TextField label="Name" {...form.field('name')} />
            <DateField label="Date" {...form.field('date')} />
          </Columns>
          <Checkbox label="On this date every year" {...form.field('yearly')} />
        </Form>
      </Section>
    </Page>
  );
}
