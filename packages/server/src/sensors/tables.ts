import type { Sensor, SensorReading } from '@haulyard/core/sensors/api';
import type { Selectable } from 'kysely';
import type { CompanyRow, Defaulted } from '../database/columns';

export interface SensorTables {
  sensors: CompanyRow & { deviceId: string } & Defaulted<
      Omit<Sensor, 'deviceId' | 'containerId' | 'containerCode' | 'offline'> & { flaggedOffline: boolean }
    >;
  sensorReadings: CompanyRow & SensorReading & { containerId: string };
}

export type SensorRow = Selectable<SensorTables['sensors']>;
