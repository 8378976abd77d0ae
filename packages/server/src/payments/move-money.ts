import type { Job } from '../jobs/job';
import { type Transact, transactIn } from '../runtime/transact';
import type { Work } from '../runtime/work';
import { isRecent, type Processor, ProviderRefusal } from './provider';
import { processorOf } from './providers';

/** A charge or refund, by its id, which is also its idempotency key. */
export interface Movement {
  id: string;
  askedAt: string;
}

interface Steps {
  ask(processor: Processor, transact: Transact, id: string): Promise<void>;
  giveUp(work: Work, id: string, reason: string): Promise<void>;
}

const NO_ANSWER = 'Stripe could not be reached.';

/** A job that asks the processor to move money. It asks again only while its key is sure to be remembered. */
export function movingMoney(name: string, { ask, giveUp }: Steps): Job<Movement> {
  return {
    name,
    attempts: 11,
    async run({ services, companyId, lastAttempt }, { id, askedAt }) {
      const transact = transactIn(services, companyId);
      try {
        const processor = await transact(processorOf);
        if (!processor || !isRecent(askedAt, services.clock.now())) throw new ProviderRefusal(NO_ANSWER);
        await ask(processor, transact, id);
      } catch (error) {
        const refused = error instanceof ProviderRefusal;
        if (!refused && !lastAttempt) throw error;
        await transact((work) => giveUp(work, id, refused ? error.message : NO_ANSWER));
      }
    },
  };
}
