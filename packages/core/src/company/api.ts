import { z } from 'zod';
import { ADMIN, OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Email, Nothing, optionalText, Percent, Phone, ref, text, Version } from '../contract/fields';
import { TonUnit } from '../tickets/weight';
import { Company, NewCompany, Place, Size } from './company';

const Materials = z.array(text(60)).max(100);
const Minutes = z.int('Enter minutes').min(0).max(240);

export const CompanySettings = NewCompany.pick({ name: true, timezone: true }).extend({
  tonUnit: TonUnit,
  phone: Phone,
  email: Email.or(z.literal('')),
  address: optionalText(300),
  logoFileId: ref('files').nullable(),
  yard: Place,
  sizes: z.array(Size).max(30),
  materials: Materials.min(1, 'Keep at least one material'),
  diversionMaterials: Materials,
  numbersContainers: z.boolean(),
  taxRate: Percent,
  termsDays: z.int('Enter days').min(0).max(365),
  autoSend: z.boolean(),
  handlingMinutes: Minutes,
  tippingMinutes: Minutes,
  checklistHidden: z.boolean(),
});

/** Which steps of the set-up checklist are done. */
export const SetUpSteps = z.object({
  yard: z.boolean(),
  prices: z.boolean(),
  truck: z.boolean(),
  containers: z.boolean(),
  driver: z.boolean(),
});
export type SetUpSteps = z.infer<typeof SetUpSteps>;

export const companyApi = {
  get: endpoint({
    method: 'GET',
    path: '/api/company',
    summary: "Get the company's settings",
    access: OFFICE,
    topics: ['company'],
    input: Nothing,
    output: Company,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/company',
    summary: "Change some of the company's settings",
    access: ADMIN,
    input: CompanySettings.partial().extend({ version: Version.optional() }),
    output: Nothing,
  }),
  checklist: endpoint({
    method: 'GET',
    path: '/api/company/checklist',
    summary: 'Get how far the company is set up',
    access: ADMIN,
    topics: ['company', 'prices', 'trucks', 'containers', 'users'],
    input: Nothing,
    output: z.object({ done: SetUpSteps, hidden: z.boolean() }),
  }),
};
