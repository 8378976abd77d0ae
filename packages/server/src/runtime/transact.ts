import type { Services } from '../runtime/services';
import { inCompany, type Work } from '../runtime/work';

/** Opens a transaction in one company. What calls a provider takes this, so that it holds none while it waits. */
export type Transact = <Result>(operation: (work: Work) => Promise<Result>) => Promise<Result>;

export function transactIn(services: Services, companyId: string): Transact {
  return (operation) => inCompany(services, companyId, operation);
}
