import { ADMIN, CUSTOMER, OFFICE } from '@haulyard/core/accounts/roles';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { type Feature, load } from '../navigation/feature';

const payment = {
  path: '/payments/:id',
  panel: true,
  component: load(() => import('./PaymentScreen'), 'PaymentScreen'),
};

export const payments: Feature = {
  screens: [
    { ...payment, roles: OFFICE, parent: '/billing' },
    { ...payment, roles: CUSTOMER, parent: '/invoices' },
    {
      path: '/pay/:token',
      roles: 'anyone',
      component: load(() => import('./PayLinkScreen'), 'PayLinkScreen'),
    },
    {
      path: '/integrations/stripe',
      roles: ADMIN,
      component: load(() => import('./StripeScreen'), 'StripeScreen'),
      entry: {
        label: 'Stripe',
        icon: CreditCard,
        place: 'Integrations',
        order: 20,
        description: 'Take cards and bank debits online, with autopay',
      },
    },
  ],
};
