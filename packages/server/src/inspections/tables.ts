import type { Defect, Inspection } from '@haulyard/core/inspections/inspection';
import type { Generated } from 'kysely';
import type { CompanyRecord, Timestamp } from '../database/columns';

export interface InspectionTables {
  inspections: CompanyRecord &
    Pick<Inspection, 'truckId' | 'kind' | 'odometer' | 'safeToDrive'> & { userId: string; at: Timestamp };
  defects: CompanyRecord &
    Pick<Defect, 'part' | 'note' | 'photoId' | 'repair'> & {
      inspectionId: string;
      repairNote: Generated<string>;
      repairedAt: Timestamp | null;
      repairedBy: string | null;
    };
}
