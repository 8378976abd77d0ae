import { invalid } from '@haulyard/core/contract/errors';
import { netOf, TicketEntry } from '@haulyard/core/tickets/ticket';
import { doubtAboutWeight, type TonUnit, WEIGHT_UNIT_NAMES } from '@haulyard/core/tickets/weight';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { type Binding, ChoiceField, DecimalField, type Draft, SelectField, TextField } from '../forms';
import { Columns, confirm, optionsOf } from '../ui';

type Entry = Draft<TicketEntry>;

/** Any form that has a `ticket`. */
export interface TicketForm {
  values: { ticket?: Entry | null };
  set: (name: 'ticket', value: Entry) => void;
  field: (name: `ticket.${keyof Entry}`) => Pick<Binding<unknown>, 'name' | 'error'>;
}

export function ticketPart<Key extends keyof Entry>(form: TicketForm, key: Key): Binding<Entry[Key]> {
  const ticket = form.values.ticket ?? {};
  return {
    ...form.field(`ticket.${key}`),
    value: ticket[key],
    onChange: (value) => form.set('ticket', { ...ticket, [key]: value }),
  };
}

/** Call it in a form's `onSubmit`. It asks about an unlikely weight, and throws unless the person stands by it. */
export async function confirmedWeight(ticket: TicketEntry, tonUnit: TonUnit): Promise<TicketEntry> {
  const doubt = doubtAboutWeight(netOf(ticket), ticket.unit, tonUnit);
  if (!doubt) return ticket;
  const question = {
    title: 'Check the weight',
    message: doubt.message,
    action: "It's right",
    cancel: 'Change it',
  };
  if (doubt.verdict === 'refused' || !(await confirm(question))) throw invalid('ticket.net', doubt.message);
  return { ...ticket, confirmed: true };
}

interface Props {
  form: TicketForm;
  facilities: readonly { id: string; name: string }[];
  input?: TextInputProps;
}

export function TicketFields({ form, facilities, input }: Props): ReactNode {
  const ticket = form.values.ticket ?? {};
  const part = <Key extends keyof Entry>(key: Key): Binding<Entry[Key]> => ticketPart(form, key);
  const weight = { input, suffix: ticket.unit && WEIGHT_UNIT_NAMES[ticket.unit] };
  const weighed = TicketEntry.safeParse({ gross: ticket.gross, tare: ticket.tare, unit: ticket.unit }).data;
  return (
    <>
      <SelectField<string | null>
        label="Disposal site"
        options={[
          ...facilities.map(({ id, name }) => ({ value: id, label: name })),
          { value: null, label: 'Somewhere else' },
        ]}
        {...part('facilityId')}
      />
      {!ticket.facilityId && <TextField label="Name of the place" {...part('disposalSite')} />}
      <ChoiceField label="Unit on the ticket" options={optionsOf(WEIGHT_UNIT_NAMES)} {...part('unit')} />
      <DecimalField
        label="Net weight"
        placeholder={weighed && netOf(weighed)}
        hint={
          weighed
            ? `Gross less tare is ${netOf(weighed)} ${weight.suffix}.`
            : 'Or enter the gross and the tare.'
        }
        {...weight}
        {...part('net')}
      />
      <Columns min={120}>
        <DecimalField label="Gross" {...weight} {...part('gross')} />
        <DecimalField label="Tare" {...weight} {...part('tare')} />
      </Columns>
      <TextField label="Ticket number" optional kind="code" input={input} {...part('number')} />
    </>
  );
}
