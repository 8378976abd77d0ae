import type { Stop } from '@haulyard/core/driver/day';
import type { TicketEntry } from '@haulyard/core/tickets/ticket';
import type { ReactNode } from 'react';
import { useMe } from '../api';
import type { Draft } from '../forms';
import { PhotoField } from '../outbox/PhotosField';
import { TicketFields, type TicketForm, ticketPart } from '../tickets/TicketFields';
import { useBigInput } from './useBigInput';
import { useFacilities, useFacilityFor } from './useFacilities';

export function useBlankTicket(order: Pick<Stop, 'id' | 'facilityId'>): Draft<TicketEntry> {
  return { unit: useMe().company.tonUnit, facilityId: useFacilityFor(order)?.id ?? null };
}

/** A scale ticket as a driver enters it: in large figures, and with no signal. */
export function ScaleFields({ form }: { form: TicketForm }): ReactNode {
  return (
    <>
      <TicketFields form={form} facilities={useFacilities()} input={useBigInput()} />
      <PhotoField label="Photo of the ticket" optional {...ticketPart(form, 'photoId')} />
    </>
  );
}
