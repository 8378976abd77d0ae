import { companyApi } from '@haulyard/core/company/api';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { checklist } from './checklist';
import { updateCompany } from './update-company';

export const company: Feature = {
  routes: [
    route(companyApi.get, async (work) => work.company),
    route(companyApi.update, updateCompany),
    route(companyApi.checklist, checklist),
  ],
};
