import type { Place } from '@haulyard/core/company/company';
import type { Facility, OpeningHours, TippingRate } from '@haulyard/core/facilities/api';
import type { CompanyRecord, Defaulted, DefaultJson } from '../database/columns';

export interface FacilityTables {
  facilities: CompanyRecord &
    Place &
    Pick<Facility, 'name' | 'kind' | 'diversionPct' | 'coverPct'> &
    Defaulted<Pick<Facility, 'archived' | 'version'>> & {
      rates: DefaultJson<TippingRate[]>;
      hours: DefaultJson<OpeningHours[]>;
    };
}
