import type { Site } from '@haulyard/core/customers/api';
import type { SiteAccess } from '@haulyard/core/orders/api';
import type { ReactNode } from 'react';
import { type Binding, MoneyField, TextField } from '../../forms';
import { Columns, Divider, Section } from '../../ui';
import type { OrderForm } from './order-form';

interface NoteFieldsProps {
  form: OrderForm;
  site?: Site;
  requiresPo?: boolean;
  /** The order is over, so its price is settled. */
  ended?: boolean;
}

export function NoteFields({ form, site, requiresPo, ended }: NoteFieldsProps): ReactNode {
  // Only what is typed is sent, so that the rest of the site stays as it is on record.
  const access = (name: keyof SiteAccess): Binding<string | null | undefined> => {
    const field = form.field(`access.${name}`);
    return { ...field, value: field.value ?? site?.[name] };
  };
  return (
    <>
      <Columns>
        <TextField
          label="PO number"
          kind="code"
          optional={!requiresPo}
          hint={requiresPo ? 'This customer requires one.' : undefined}
          {...form.field('poNumber')}
        />
        {!ended && (
          <MoneyField label="Agreed price" optional placeholder="As quoted" {...form.field('price')} />
        )}
      </Columns>
      <TextField label="Order notes" optional multiline {...form.field('notes')} />
      <Divider />
      <Section
        title="At the site"
        description="The driver sees these. They are kept for the site's next order."
      >
        <Columns>
          <TextField label="Site contact" optional {...access('contactName')} />
          <TextField label="Contact phone" optional kind="phone" {...access('contactPhone')} />
        </Columns>
        <TextField label="Gate notes" optional {...access('gateNotes')} />
        <TextField label="Placement notes" optional {...access('placementNotes')} />
      </Section>
    </>
  );
}
