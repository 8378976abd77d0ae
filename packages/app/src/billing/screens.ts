import { ADMIN, CUSTOMER, OFFICE } from '@haulyard/core/accounts/roles';
import { receivablesApi } from '@haulyard/core/billing/receivables-api';
import Receipt from 'lucide-react-native/icons/receipt';
import { useApi } from '../api/queries';
import { type Feature, load } from '../navigation/feature';

function useWaiting(): number | undefined {
  const { data } = useApi(receivablesApi.waiting, {});
  return data && data.toReview + data.toConfirm;
}

export const billing: Feature = {
  screens: [
    {
      path: '/billing',
      roles: OFFICE,
      component: load(() => import('./BillingScreen'), 'BillingScreen'),
      entry: { label: 'Billing', icon: Receipt, place: 'Money', tab: true, order: 310, useCount: useWaiting },
    },
    {
      path: '/billing/month-end',
      roles: OFFICE,
      component: load(() => import('./MonthEndScreen'), 'MonthEndScreen'),
    },
    {
      path: '/invoices/:id',
      roles: OFFICE,
      panel: 560,
      parent: '/billing',
      component: load(() => import('./InvoiceScreen'), 'InvoiceScreen'),
    },
    {
      path: '/invoices/:id',
      roles: CUSTOMER,
      panel: true,
      component: load(() => import('./MyInvoiceScreen'), 'MyInvoiceScreen'),
    },
    {
      path: '/prices/extra-items',
      roles: OFFICE,
      panel: true,
      component: load(() => import('./ExtraItemsScreen'), 'ExtraItemsScreen'),
    },
    {
      path: '/settings/billing',
      roles: ADMIN,
      component: load(() => import('./BillingSettingsScreen'), 'BillingSettingsScreen'),
      entry: {
        label: 'Billing rules',
        icon: Receipt,
        place: 'Settings',
        order: 40,
        description: 'Bank details, rent, fees, what is taxed, local tax rates and reminders',
      },
    },
  ],
};
