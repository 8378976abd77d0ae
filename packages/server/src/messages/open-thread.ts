import { forbidden, invalid } from '@haulyard/core/contract/errors';
import { threadIdOf, type ThreadKind, type ThreadRef } from '@haulyard/core/messages/api';
import type { UserWork } from '../runtime/work';

export interface OpenThread {
  id: string;
  kind: ThreadKind;
}

/** The ids in `ref` are already known to be the caller's. This keeps customers and drivers out of each other's threads. */
export function openThread({ actor, company }: UserWork, ref: ThreadRef): OpenThread {
  const { kind } = ref;
  if (actor.role === (kind === 'customer' ? 'driver' : 'customer')) throw forbidden();
  const id = threadIdOf({ ...ref, customerId: actor.customerId ?? ref.customerId }, company.id);
  if (!id) throw invalid(`${kind}Id`, `Say which ${kind}'s thread this is.`);
  return { id, kind };
}
