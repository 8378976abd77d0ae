import type { Topic } from '@haulyard/core/contract/realtime';
import type { QueryClient } from '@tanstack/react-query';

const COALESCE_MS = 250;

let client: QueryClient | undefined;
let refreshing: Promise<unknown> = Promise.resolve();
const waiting = new Set<Topic>();

export function refreshInto(queryClient: QueryClient): void {
  client = queryClient;
}

/** Fetches again every read on screen that names one of `topics`, and marks the rest stale. */
export function refreshTopics(topics: readonly Topic[]): void {
  if (!client) return;
  const filter: Parameters<QueryClient['invalidateQueries']>[0] = {
    predicate: ({ queryKey }) =>
      (queryKey[2] as Topic[] | undefined)?.some?.((topic) => topics.includes(topic)) ?? false,
  };
  // A first load in flight may have read the old rows, and invalidating alone would let it stand.
  const queries = client;
  refreshing = queries.cancelQueries(filter).then(() => queries.invalidateQueries(filter));
}

/** The same for hints, which come in bursts: one refresh at a time, so that a slow read is not restarted for ever. */
export function refreshTopicsSoon(topics: readonly Topic[]): void {
  const idle = waiting.size === 0;
  for (const topic of topics) waiting.add(topic);
  if (!idle || waiting.size === 0) return;
  const pause = new Promise<void>((resolve) => setTimeout(resolve, COALESCE_MS));
  void Promise.all([pause, refreshed()]).then(() => {
    refreshTopics([...waiting]);
    waiting.clear();
  });
}

/** Settles once the screen shows what the last write changed, or after two seconds. */
export function refreshed(): Promise<unknown> {
  return Promise.race([refreshing, new Promise<void>((resolve) => setTimeout(resolve, 2000))]);
}
