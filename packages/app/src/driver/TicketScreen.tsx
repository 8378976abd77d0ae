import { stopCommands } from '@haulyard/core/driver/api';
import type { Load } from '@haulyard/core/driver/day';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useMe } from '../api';
import { navigateTo } from '../device/hand-off';
import { Form, SelectField, SubmitButton } from '../forms';
import { go, useParams } from '../navigation';
import { useKeptForm } from '../outbox/useKeptForm';
import { confirmedWeight } from '../tickets/TicketFields';
import { Button, optionsOf, Page, toast } from '../ui';
import { record } from './commands';
import { FromDay } from './FromDay';
import { ScaleFields, useBlankTicket } from './ScaleFields';
import { useFacilities } from './useFacilities';

const TicketOnly = stopCommands.ticket.input.pick({ ticket: true });

export function TicketScreen(): ReactNode {
  const { id } = useParams();
  return (
    <FromDay
      title="Scale ticket"
      missing="This load isn't waiting for a ticket"
      find={({ loads }) => loads.find((load) => load.id === id)}
    >
      {(load) => <TicketPage load={load} />}
    </FromDay>
  );
}

function TicketPage({ load }: { load: Load }): ReactNode {
  const { materials, tonUnit } = useMe().company;
  const form = useKeptForm(`ticket ${load.id}`, TicketOnly, {
    values: { ticket: { ...useBlankTicket(load), material: load.material } },
    async onSubmit({ ticket }) {
      await record('ticket', load, { ticket: await confirmedWeight(ticket, tonUnit) }, [ticket.photoId]);
      toast('Ticket saved');
      go('/route', { replace: true });
    },
  });
  const facility = useFacilities().find(({ id }) => id === form.values.ticket?.facilityId);
  return (
    <Page
      narrow
      title="Scale ticket"
      subtitle={`${load.size} yd from ${load.customerName}`}
      footer={<SubmitButton form={form} size="driver" title="Save ticket" />}
    >
      <Form form={form}>
        {facility && (
          <Button
            size="gloved"
            icon={Navigation}
            title={`Navigate to ${facility.name}`}
            onPress={() => navigateTo(facility)}
          />
        )}
        <ScaleFields form={form} />
        <SelectField
          label="Material"
          options={optionsOf(materials)}
          valueLabel={load.material}
          {...form.field('ticket.material')}
        />
      </Form>
    </Page>
  );
}
