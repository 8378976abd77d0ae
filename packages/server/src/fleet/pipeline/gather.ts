import { setImmediate } from 'node:timers/promises';
import type { Services } from '../../runtime/services';

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Group commit. Calls that come while `run` is busy with their key wait, and go together in its next run, which gives a
 * result for each item in order. A lone call waits for nothing, and no caller hears back before its own run has ended.
 */
export function gathered<Item, Result>(
  run: (services: Services, key: string, items: Item[]) => Promise<Result[]>,
): (services: Services, key: string, item: Item) => Promise<Result> {
  const servers = new WeakMap<Services, Map<string, Waiter<Item, Result>[]>>();

  return (services, key, item) => {
    const queues = servers.get(services) ?? new Map<string, Waiter<Item, Result>[]>();
    servers.set(services, queues);

    async function drain(queue: Waiter<Item, Result>[]): Promise<void> {
      queues.set(key, queue);
      while (queue.length > 0) {
        await setImmediate();
        const group = queue.splice(0);
        const items = group.map((waiter) => waiter.item);
        await run(services, key, items).then(
          (results) => group.forEach((waiter, at) => waiter.resolve(results[at]!)),
          (error: unknown) => group.forEach((waiter) => waiter.reject(error)),
        );
      }
      queues.delete(key);
    }

    return new Promise((resolve, reject) => {
      const queue = queues.get(key);
      if (queue) queue.push({ item, resolve, reject });
      else void drain([{ item, resolve, reject }]);
    });
  };
}
