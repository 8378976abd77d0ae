import { telUrl } from '@haulyard/core/company/reach';
import type { ReactNode } from 'react';
import { PasswordSection, ProfileSection, SignOutButton } from '../accounts/OwnAccount';
import { PortalUsers } from '../accounts/People';
import { useMe } from '../api';
import { Contacts } from '../customers/Contacts';
import { Sites } from '../customers/Sites';
import { useParams, useSetParams } from '../navigation';
import { NoticeChoices } from '../notices/NoticeChoices';
import { Details, Link, optionsOf, Section, Tabs } from '../ui';
import { useCustomerId, useOwnCustomer } from './own-account';
import { PortalPage } from './PortalPage';

const PARTS = optionsOf({ people: 'People', sites: 'Sites', notices: 'Notices', you: 'You' });

export function MyAccountScreen(): ReactNode {
  const customerId = useCustomerId();
  const { tab } = useParams();
  const setParams = useSetParams();
  const part = PARTS.find(({ value }) => value === tab)?.value ?? 'people';
  return (
    <PortalPage
      narrow
      title="Account"
      toolbar={
        <Tabs label="Account" options={PARTS} value={part} onChange={(value) => setParams({ tab: value })} />
      }
    >
      {part === 'people' && (
        <>
          <Standing />
          <Contacts customerId={customerId} />
          <PortalUsers customerId={customerId} title="Colleagues who sign in" />
        </>
      )}
      {part === 'sites' && <Sites customerId={customerId} />}
      {part === 'notices' && <NoticeChoices customerId={customerId} />}
      {part === 'you' && (
        <>
          <ProfileSection />
          <PasswordSection />
          <SignOutButton />
        </>
      )}
    </PortalPage>
  );
}

function Standing(): ReactNode {
  const { company } = useMe();
  const customer = useOwnCustomer();
  return (
    customer && (
      <Section title={customer.name} description={`Your account with ${company.name}`}>
        <Details
          items={{
            'Invoices go to': customer.billingEmail,
            'Billing address': customer.billingAddress,
            'The office': company.phone && <Link href={telUrl(company.phone)}>{company.phone}</Link>,
          }}
        />
      </Section>
    )
  );
}
