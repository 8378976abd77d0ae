import type { Container, ContainerStatus } from '@haulyard/core/containers/api';
import type { MoveKind } from '@haulyard/core/containers/moves-api';
import type { Generated, GeneratedAlways } from 'kysely';
import type { CompanyRecord, CompanyRow, Defaulted, Timestamp } from '../database/columns';

export interface ContainerTables {
  containers: Defaulted<Omit<Container, 'code' | 'size' | 'movedAt'>> & {
    code: string;
    sortCode: GeneratedAlways<string>;
    size: number;
    movedAt: Timestamp | null;
  };
  containerCounts: CompanyRow & { size: number; owned: number };
  containerMoves: CompanyRecord & {
    containerId: string;
    kind: MoveKind;
    status: ContainerStatus;
    siteId: string | null;
    truckId: string | null;
    orderId: string | null;
    userId: string | null;
    at: Timestamp;
    position: Generated<number>;
    mismatch: string | null;
    settledAt: Timestamp | null;
  };
}
