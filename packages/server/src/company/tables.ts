import type { Company, Place } from '@haulyard/core/company/company';
import type { Defaulted, DefaultTimestamp, Json } from '../database/columns';

type Given = 'name' | 'country' | 'timezone' | 'currency' | 'tonUnit' | 'materials' | 'diversionMaterials';

export interface CompanyTables {
  companies: Pick<Company, Given> &
    Defaulted<Omit<Company, Given | 'yard'> & { operatesServer: boolean; checklistHidden: boolean }> & {
      yard: Json<Place> | null;
      createdAt: DefaultTimestamp;
    };
}
