import type { Container, ContainerStatus } from '@haulyard/core/containers/api';
import type { Generated } from 'kysely';
import type { CompanyRecord, Defaulted, Timestamp } from '../database/columns';

export interface ContainerTables {
  containers: Defaulted<Omit<Container, 'code' | 'size' | 'movedAt'>> & {
    code: string;
    size: number;
    movedAt: Timestamp | null;
  };
  containerMoves: CompanyRecord & {
    containerId: string;
    kind: 'dropped' | 'collected' | 'tipped' | 'corrected';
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
