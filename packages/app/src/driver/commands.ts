import type { InputOf } from '@haulyard/core/contract/endpoint';
import { driverApi, stopCommands } from '@haulyard/core/driver/api';
import type { DriverTruck, Shift } from '@haulyard/core/driver/day';
import { stopCommandsIn } from '@haulyard/core/driver/overlay';
import { isUnsent } from '@haulyard/core/outbox/command';
import { newId } from '../api';
import { enqueue, useCommands } from '../outbox';

type Verb = keyof typeof stopCommands;

const LABELS: Record<Verb, string> = {
  start: 'Started',
  arrive: 'Arrived',
  complete: 'Completed',
  fail: 'Failed',
  skip: 'Skipped',
  ticket: 'Scale ticket',
};

const now = (): string => new Date().toISOString();

/** Resolves once the step is safe on this device. */
export async function record<Step extends Verb>(
  verb: Step,
  { id, number }: { id: string; number: number },
  details: Omit<InputOf<(typeof stopCommands)[Step]>, 'id' | 'at'>,
  photos: (string | null | undefined)[] = [],
): Promise<void> {
  await enqueue(stopCommands[verb], { ...details, id, at: now() } as InputOf<(typeof stopCommands)[Step]>, {
    lane: `stop ${id}`,
    label: `${LABELS[verb]}, order ${number}`,
    orderId: id,
    photoIds: photos.filter((photo) => photo != null),
  });
}

export async function startShift(truck: DriverTruck, takeOver: boolean): Promise<void> {
  const id = newId();
  const envelope = { lane: `shift ${id}`, label: `Shift started in ${truck.name}` };
  await enqueue(driverApi.startShift, { id, truckId: truck.id, at: now(), takeOver }, envelope);
}

export async function endShift({ id }: Shift): Promise<void> {
  await enqueue(driverApi.endShift, { id, at: now() }, { lane: `shift ${id}`, label: 'Shift ended' });
}

/** The orders with work that the server has yet to take. */
export function useQueuedStops(): Set<string> {
  return new Set(stopCommandsIn(useCommands()?.filter(isUnsent) ?? []).map(({ input }) => input.id));
}
