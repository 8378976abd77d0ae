import { companyApi } from '@haulyard/core/company/api';
import { telUrl } from '@haulyard/core/company/reach';
import type { Customer } from '@haulyard/core/customers/api';
import type { ReactNode } from 'react';
import { PortalUsers } from '../accounts/People';
import { useApi } from '../api';
import { NoticeChoices } from '../notices/NoticeChoices';
import { CustomerRecurring } from '../recurring/CustomerRecurring';
import { CustomerRentals } from '../rentals/CustomerRentals';
import { Columns, Details, Link, Section, Stack } from '../ui';
import { Contacts } from './Contacts';
import { termsText } from './standing';

export function CustomerOverview({ customer }: { customer: Customer }): ReactNode {
  const { id, billingEmail, phone } = customer;
  const usualTerms = useApi(companyApi.get, {}).data?.termsDays;
  const termsDays = customer.termsDays ?? usualTerms;
  return (
    <Columns min={420} gap={32}>
      <Stack gap={32}>
        <Section title="Account">
          <Details
            items={{
              'Billing email': billingEmail ? (
                <Link href={`mailto:${billingEmail}`}>{billingEmail}</Link>
              ) : (
                "None, so invoices can't be mailed"
              ),
              Phone: phone && <Link href={telUrl(phone)}>{phone}</Link>,
              'Billing address': customer.billingAddress,
              Terms: termsDays !== undefined && termsText(termsDays),
              Tax: customer.taxExempt && 'Exempt',
              'PO number': customer.requiresPo && 'Required on every order',
              Notes: customer.notes,
            }}
          />
        </Section>
        <Contacts customerId={id} />
        <PortalUsers customerId={id} />
      </Stack>
      <Stack gap={32}>
        <CustomerRentals customerId={id} />
        <CustomerRecurring customerId={id} />
        <NoticeChoices customerId={id} />
      </Stack>
    </Columns>
  );
}
