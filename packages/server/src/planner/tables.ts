import type { Plan, PlannerSettings, PlanRequest } from '@haulyard/core/planner/api';
import type { Proposal } from '@haulyard/core/planner/proposal';
import type { Generated, Selectable } from 'kysely';
import type { CompanyRecord, CompanyRow, DefaultJson, Json, Timestamp } from '../database/columns';

export type KeptTrip = [destination: string, seconds: number, meters: number, byRoad: boolean];

export interface FacilityChoice {
  id: string;
  facilityId: string | null;
  plannedFacilityId: string | null;
}

export interface PlannerTables {
  plannerSettings: CompanyRow & PlannerSettings;
  plans: CompanyRecord &
    PlanRequest & {
      userId: string;
      status: Exclude<Plan['status'], 'outdated'> | 'accepted';
      progress: Generated<number>;
      updatedAt: Timestamp;
      basis: string | null;
      proposal: Json<Proposal> | null;
      replacedFacilities: DefaultJson<FacilityChoice[]>;
    };
  travelTimes: CompanyRow & { roads: string; origin: string; trips: Json<KeptTrip[]>; updatedAt: Timestamp };
}

export type PlanRow = Selectable<PlannerTables['plans']>;
