import type { Import } from '@haulyard/core/imports/api';
import type { OrderDetails } from '@haulyard/core/imports/read-orders';
import type { Report } from '@haulyard/core/imports/report';
import type { ImportSettings } from '@haulyard/core/imports/settings';
import type { GeneratedAlways } from 'kysely';
import type { CompanyRecord, CompanyRow, Defaulted, DefaultJson, Json, Timestamp } from '../database/columns';
import type { Found } from './find-address';
import type { ContainerOut } from './place-containers';

export interface ImportTables {
  imports: CompanyRecord &
    Pick<Import, 'kind' | 'fileName' | 'failure'> &
    Defaulted<Pick<Import, 'status' | 'progress'> & { turn: number }> & {
      heavy: boolean;
      settings: DefaultJson<ImportSettings>;
      report: Json<Report> | null;
      createdAt: Timestamp;
    };
  importFiles: CompanyRow & {
    importId: string;
    content: Buffer | null;
    fullReport: string | null;
    lookups: DefaultJson<[string, Found | null][]>;
  };
  waitingSites: CompanyRecord & {
    customerId: string;
    label: string;
    address: string;
    containers: DefaultJson<ContainerOut[]>;
    orders: DefaultJson<OrderDetails[]>;
    rank: GeneratedAlways<number>;
  };
  siteSpellings: CompanyRow & { siteId: string; address: string };
}
