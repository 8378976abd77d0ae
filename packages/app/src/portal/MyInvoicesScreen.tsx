import type { ReactNode } from 'react';
import { CustomerInvoices } from '../billing/CustomerInvoices';
import { PortalPage } from './PortalPage';

export function MyInvoicesScreen(): ReactNode {
  return (
    <PortalPage title="Invoices">
      <CustomerInvoices />
    </PortalPage>
  );
}
