import { operationsApi } from '@haulyard/core/operations/api';
import { openRoute } from '../http/route';
import type { Feature } from '../runtime/feature';

export const operations: Feature = {
  routes: [
    openRoute(operationsApi.reportFault, async ({ services, caller }, report) =>
      services.log.error(
        { ...report, companyId: caller?.companyId, role: caller?.actor.role },
        'The app met an error',
      ),
    ),
  ],
};
