import { invoicesApi } from '@haulyard/core/billing/api';
import { CHARGE_KIND_NAMES, NewLine } from '@haulyard/core/billing/charge';
import { type InvoiceDetail, jobHeading } from '@haulyard/core/billing/invoice';
import { customersApi } from '@haulyard/core/customers/api';
import { siteName } from '@haulyard/core/customers/site';
import { sum, times } from '@haulyard/core/money/money';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat } from '../api';
import { CustomerField } from '../customers/CustomerField';
import {
  DecimalField,
  type Draft,
  FormDialog,
  MoneyField,
  SelectField,
  TextField,
  useApiForm,
} from '../forms';
import { go } from '../navigation';
import { Button, Columns, IconButton, List, optionsOf, Row, Stack, Text } from '../ui';

const BLANK_LINE: Draft<NewLine> = { kind: 'other', desc: '', qty: '1', unitPrice: null };

/** People type a discount as a plain amount. */
function signed(line: Draft<NewLine>): Draft<NewLine> {
  return line.kind === 'discount' && line.unitPrice
    ? { ...line, unitPrice: -Math.abs(line.unitPrice) }
    : line;
}

function amountOf(typed: Draft<NewLine>): number {
  const { data } = NewLine.pick({ qty: true, unitPrice: true }).safeParse(signed(typed));
  return data ? times(data.unitPrice, data.qty) : 0;
}

interface DraftDialogProps {
  /** The draft to edit. Without one, a new draft is made and opened. */
  draft?: InvoiceDetail;
  customerId?: string;
  onClose: () => void;
}

export function DraftDialog({ draft, customerId, onClose }: DraftDialogProps): ReactNode {
  const { money } = useFormat();
  const [values] = useState(
    draft ?? { customerId, siteId: null, poNumber: '', note: '', lines: [BLANK_LINE] },
  );
  // An edit takes the same fields, beside the id and version that `draft` carries.
  const form = useApiForm((draft ? invoicesApi.edit : invoicesApi.create) as typeof invoicesApi.create, {
    values,
    prepare: (typed) => ({ ...typed, lines: typed.lines?.map(signed) }),
    done: 'Draft saved',
    onDone({ id }) {
      onClose();
      if (!draft) go(`/invoices/${id}`);
    },
  });
  const lines = form.values.lines ?? [];
  const jobs = new Map<unknown, string>(draft?.lines.map((line) => [line.id, jobHeading(line)]));
  const chosen = draft ? null : form.values.customerId;
  const sites = useApi(customersApi.sites, chosen ? { customerId: chosen } : null).data ?? [];
  const chooseCustomer = (id: string): void => {
    form.set('customerId', id);
    form.set('siteId', null);
  };
  return (
    <FormDialog
      title={draft ? 'Edit draft' : 'New invoice'}
      width={640}
      form={form}
      submit="Save draft"
      onClose={onClose}
    >
      {!draft && !customerId && (
        <CustomerField label="Customer" {...form.field('customerId')} onChange={chooseCustomer} />
      )}
      <Columns min={200}>
        {sites.length > 0 && (
          <SelectField
            label="Site"
            optional
            hint="Its tax rates apply"
            options={[
              { value: '', label: 'No site' },
              ...sites.map((site) => ({ value: site.id, label: siteName(site) })),
            ]}
            {...form.field('siteId')}
          />
        )}
        <TextField label="PO number" optional kind="code" {...form.field('poNumber')} />
      </Columns>
      <List>
        {lines.map(({ id }, at) => (
          <Stack key={at} role="group" aria-label={`Line ${at + 1}`} padding={12} gap={8}>
            {jobs.get(id) ? (
              <Text variant="caption" weight="medium" muted>
                {jobs.get(id)}
              </Text>
            ) : null}
            <Row align="flex-end">
              <Stack grow>
                <TextField label="Description" {...form.field(`lines[${at}].desc`)} />
              </Stack>
              <IconButton
                icon={Trash}
                label="Remove line"
                onPress={() =>
                  form.set(
                    'lines',
                    lines.filter((_line, other) => other !== at),
                  )
                }
              />
            </Row>
            <Columns min={120} gap={8}>
              <SelectField
                label="Kind"
                options={optionsOf(CHARGE_KIND_NAMES)}
                {...form.field(`lines[${at}].kind`)}
              />
              <DecimalField label="Quantity" {...form.field(`lines[${at}].qty`)} />
              <MoneyField label="Price" signed {...form.field(`lines[${at}].unitPrice`)} />
            </Columns>
          </Stack>
        ))}
        <Row padding={8} justify="space-between">
          <Button
            kind="quiet"
            icon={Plus}
            title="Add line"
            onPress={() => form.set('lines', [...lines, BLANK_LINE])}
          />
          <Text weight="medium" style={{ paddingRight: 4 }}>
            {money(sum(lines.map(amountOf)))} before tax
          </Text>
        </Row>
      </List>
      <TextField label="Note on the invoice" optional multiline {...form.field('note')} />
    </FormDialog>
  );
}
