import { facilitiesApi, type Facility } from '@haulyard/core/facilities/api';
import type { Order, OrderDetail } from '@haulyard/core/orders/api';
import { facilityFor } from '@haulyard/core/planner/facilities';
import { stopsApi } from '@haulyard/core/stops/api';
import type { TicketEntry } from '@haulyard/core/tickets/ticket';
import { type ReactNode, useState } from 'react';
import { createSubmitter, useApi, useMe } from '../api';
import { type Draft, FormDialog, SelectField, useForm } from '../forms';
import { PhotosField } from '../stops/ReportFields';
import { Banner, Button, optionsOf, Text, toast } from '../ui';
import { confirmedWeight, TicketFields, type TicketForm, ticketPart } from './TicketFields';

function useFacilities(keptId?: string | null): Facility[] {
  return useApi(facilitiesApi.list, {}).data?.filter(({ id, archived }) => !archived || id === keptId) ?? [];
}

export function useBlankTicket({ site, material, facilityId }: Order): Draft<TicketEntry> {
  const planned = facilityFor({ ...site, material, facilityId }, useFacilities());
  return { facilityId: planned?.id, material, unit: useMe().company.tonUnit };
}

export function OfficeTicketFields({ form, orderId }: { form: TicketForm; orderId: string }): ReactNode {
  const material = ticketPart(form, 'material');
  const photo = ticketPart(form, 'photoId');
  return (
    <>
      <TicketFields form={form} facilities={useFacilities(form.values.ticket?.facilityId)} />
      <SelectField
        label="Material"
        options={optionsOf(useMe().company.materials)}
        valueLabel={material.value ?? undefined}
        {...material}
      />
      <PhotosField
        orderId={orderId}
        title="Add a photo of the ticket"
        most={1}
        value={photo.value ? [photo.value] : []}
        onChange={([id = null]) => photo.onChange(id)}
      />
    </>
  );
}

/** Adds the ticket that followed a stop, or corrects one. */
export function TicketDialog({ order, onClose }: { order: OrderDetail; onClose: () => void }): ReactNode {
  const { tonUnit } = useMe().company;
  const [submit] = useState(createSubmitter);
  const blank = useBlankTicket(order);
  const { id, ticket: saved } = order;
  // A net that was worked out is left blank, so that it follows a corrected gross or tare.
  const ticket = saved ? { ...saved, net: saved.gross && saved.tare ? null : saved.net } : blank;
  const form = useForm(stopsApi.saveTicket.input, {
    values: { id, ticket, version: saved?.version ?? null },
    onSubmit: async (input) => {
      await submit(stopsApi.saveTicket, { ...input, ticket: await confirmedWeight(input.ticket, tonUnit) });
      toast('Ticket saved');
      onClose();
    },
  });
  return (
    <FormDialog
      title={`${saved ? 'Correct' : 'Add'} the ticket of order ${order.number}`}
      submit="Save ticket"
      {...{ form, onClose }}
    >
      {saved && saved.version !== form.values.version && !form.submitting && (
        <Banner tone="amber" action={<Button size="small" title="Start from theirs" onPress={form.reset} />}>
          Someone else has just saved this ticket.
        </Banner>
      )}
      {saved && (
        <Text muted>
          An invoice that was already issued stays, and the difference is charged or credited.
        </Text>
      )}
      <OfficeTicketFields form={form} orderId={id} />
    </FormDialog>
  );
}
