import type { TruckPosition } from '@haulyard/core/fleet/api';
import type { Drops } from '@haulyard/core/fleet/filter';
import type { Origin } from '@haulyard/core/fleet/fix';
import type { SourceKind, SpeedUnit } from '@haulyard/core/fleet/sources';
import type { Generated, Selectable } from 'kysely';
import type { CompanyRecord, CompanyRow, DefaultJson, Timestamp } from '../database/columns';

type PingRow = CompanyRow & Omit<TruckPosition, 'recordedAt'> & { recordedAt: Timestamp; origin: Origin };

export interface FleetTables {
  sources: CompanyRecord &
    Record<'keyHash' | 'sealedCredentials' | 'sealedState' | 'error', string | null> &
    Record<'nextPollAt' | 'lastDataAt' | 'errorAt', Timestamp | null> & {
      kind: SourceKind;
      name: string;
      speedUnit: SpeedUnit | null;
      accepted: Generated<number>;
      dropped: DefaultJson<Drops>;
      createdAt: Timestamp;
    };
  gpsDevices: CompanyRecord & {
    sourceId: string | null;
    deviceId: string;
    name: string | null;
    truckId: string | null;
    lastHeardAt: Timestamp | null;
    dropped: DefaultJson<Drops>;
  };
  gpsPings: PingRow;
  truckPositions: PingRow & Record<'nearSince' | 'etasAskedAt', Timestamp | null>;
  truckDistances: CompanyRow & { date: string; truckId: string; meters: number };
}

export type SourceRow = Selectable<FleetTables['sources']>;
