import type { Place } from '@haulyard/core/company/company';
import type { Customer, Site } from '@haulyard/core/customers/api';
import type { NoticeChoices } from '@haulyard/core/notices/api';
import type { Generated, GeneratedAlways } from 'kysely';
import type { CompanyRecord, CompanyRow, Defaulted, DefaultTimestamp } from '../database/columns';

export interface CustomerTables {
  customers: Defaulted<Omit<Customer, 'name'> & NoticeChoices> & {
    name: string;
    sortName: GeneratedAlways<string>;
    createdAt: DefaultTimestamp;
  };
  contacts: CompanyRecord &
    Defaulted<NoticeChoices> & {
      customerId: string;
      name: string;
      email: string | null;
      phone: Generated<string>;
      version: Generated<number>;
    };
  sites: CompanyRow & Place & Defaulted<Omit<Site, keyof Place | 'customerId'>> & { customerId: string };
}
