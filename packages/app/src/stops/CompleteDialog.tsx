import type { Order } from '@haulyard/core/orders/api';
import { SERVICE_STEPS } from '@haulyard/core/orders/service';
import { stopsApi } from '@haulyard/core/stops/api';
import { type ReactNode, useState } from 'react';
import { createSubmitter, useMe } from '../api';
import { ExtrasField } from '../driver/ExtrasField';
import { Checkbox, FormDialog, TextField, useForm } from '../forms';
import { OfficeTicketFields, useBlankTicket } from '../tickets/TicketDialog';
import { confirmedWeight } from '../tickets/TicketFields';
import { toast } from '../ui';
import { ContainerCodes, PhotosField } from './ReportFields';
import { useWhen } from './useWhen';

export function CompleteDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { tonUnit } = useMe().company;
  const { collects } = SERVICE_STEPS[order.serviceType];
  const [submit] = useState(createSubmitter);
  const [ticketFollows, setTicketFollows] = useState(false);
  const weighed = collects && !ticketFollows;
  const when = useWhen(order);
  const form = useForm(stopsApi.complete.input, {
    values: { id: order.id, ticket: useBlankTicket(order) },
    prepare: (values) => ({ ...values, at: when.at, ticket: weighed ? values.ticket : null }),
    onSubmit: async ({ ticket, ...report }) => {
      await submit(stopsApi.complete, {
        ...report,
        ticket: ticket && (await confirmedWeight(ticket, tonUnit)),
      });
      toast(`Order ${order.number} completed`);
      onClose();
    },
  });
  return (
    <FormDialog
      title={`Complete order ${order.number} for the driver`}
      submit="Complete order"
      {...{ form, onClose }}
    >
      <ContainerCodes
        order={order}
        dropped={form.field('droppedCode')}
        collected={form.field('collectedCode')}
      />
      {when.fields(form.field('at'))}
      {collects && (
        <Checkbox
          label="The scale ticket is still to come"
          value={ticketFollows}
          onChange={setTicketFollows}
        />
      )}
      {weighed && <OfficeTicketFields form={form} orderId={order.id} />}
      <ExtrasField {...form.field('extras')} />
      <TextField label="Notes" optional multiline {...form.field('notes')} />
      <PhotosField orderId={order.id} {...form.field('photoIds')} />
    </FormDialog>
  );
}
