import { auditApi } from '@haulyard/core/audit/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { listChanges } from './list-changes';

export const audit: Feature = {
  routes: [
    route(auditApi.list, listChanges),
    route(auditApi.people, ({ db }) =>
      db.selectFrom('users').select(['id', 'name']).where('customerId', 'is', null).orderBy('name').execute(),
    ),
  ],
};
