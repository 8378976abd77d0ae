import { invoicesApi } from '@haulyard/core/billing/api';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { useQueries } from '@tanstack/react-query';
import { call, queryKeyOf } from '../api';

type Earned = OutputOf<typeof invoicesApi.earnings>[number];

/** The ids travel in the URL, so a long list is asked for a page at a time. */
const AT_ONCE = 50;

/** What each rental has earned before tax, by its id. */
export function useEarnings(rentals: readonly { id: string }[] = []): Map<string, Earned> {
  const queries = Array.from({ length: Math.ceil(rentals.length / AT_ONCE) }, (_, page) => {
    const input = { rentalIds: rentals.slice(page * AT_ONCE, (page + 1) * AT_ONCE).map(({ id }) => id) };
    return {
      queryKey: queryKeyOf(invoicesApi.earnings, input),
      queryFn: () => call(invoicesApi.earnings, input),
    };
  });
  return new Map(
    useQueries({ queries }).flatMap(({ data = [] }) => data.map((earned) => [earned.rentalId, earned])),
  );
}
