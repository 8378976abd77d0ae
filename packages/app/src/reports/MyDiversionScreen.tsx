import type { ReactNode } from 'react';
import { useCustomerId } from '../portal/own-account';
import { PortalPage } from '../portal/PortalPage';
import { CustomerDiversion } from './CustomerDiversion';

export function MyDiversionScreen(): ReactNode {
  return (
    <PortalPage title="Diversion">
      <CustomerDiversion customerId={useCustomerId()} />
    </PortalPage>
  );
}
