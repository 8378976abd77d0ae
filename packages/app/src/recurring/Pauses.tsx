import { recurringApi, type RecurringService } from '@haulyard/core/recurring/api';
import { Pause, pauseText } from '@haulyard/core/recurring/visits';
import PauseIcon from 'lucide-react-native/icons/pause';
import { type ReactNode, useState } from 'react';
import { call, useAction, useFormat, useToday } from '../api';
import { DateField, FormDialog, useForm } from '../forms';
import { Button, Columns, List, ListRow, Section, Text } from '../ui';

export function Pauses({ service: { id, version, pauses } }: { service: RecurringService }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [adding, setAdding] = useState(false);
  const lift = useAction(recurringApi.update, { done: 'Pause lifted' });
  const coming = pauses.filter(({ to }) => !to || to >= today);
  const row = (pause: Pause, index: number): ReactNode => (
    <ListRow
      key={index}
      title={pauseText(pause, format)}
      actions={
        <Button
          size="small"
          title={pause.from <= today ? 'Resume' : 'Remove'}
          onPress={() => void lift.run({ id, version, pauses: coming.filter((other) => other !== pause) })}
        />
      }
    />
  );
  return (
    <Section
      title="Pauses"
      actions={<Button icon={PauseIcon} title="Pause" onPress={() => setAdding(true)} />}
    >
      {coming.length > 0 ? <List>{coming.map(row)}</List> : <Text muted>None planned.</Text>}
      {adding && (
        <PauseDialog
          onSave={(pause) => call(recurringApi.update, { id, version, pauses: [...coming, pause] })}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}

function PauseDialog({
  onSave,
  onClose,
}: {
  onSave: (pause: Pause) => Promise<unknown>;
  onClose: () => void;
}): ReactNode {
  const today = useToday();
  const form = useForm(Pause, {
    values: { from: today, to: null },
    onSubmit: (pause) => onSave(pause).then(onClose),
  });
  return (
    <FormDialog title="Pause the service" form={form} submit="Pause" onClose={onClose}>
      <Columns>
        <DateField label="First day off" min={today} {...form.field('from')} />
        <DateField label="Last day off" optional min={today} {...form.field('to')} />
      </Columns>
      <Text muted>
        Orders already made for these days are cancelled. With no last day, it waits until you resume it.
      </Text>
    </FormDialog>
  );
}
