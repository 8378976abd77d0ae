import type { Endpoint, InputOf, OutputOf } from '@haulyard/core/contract/endpoint';
import type { ApiError } from '@haulyard/core/contract/errors';
import type { Page } from '@haulyard/core/contract/fields';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { call } from './call';

export interface ReadOptions {
  /** Keep showing the last input's data while the next loads: for filters and search. */
  keepPrevious?: boolean;
  /** False for what is not worth keeping for offline use, such as suggestions. */
  persist?: boolean;
  refetchInterval?: number | false;
}

/** For `queryClient.setQueryData`, to show a change before the server confirms it. */
export function queryKeyOf<E extends Endpoint>(endpoint: E, input: InputOf<E> | null): QueryKey {
  return [endpoint.path, input, endpoint.topics ?? []];
}

function settings({ keepPrevious, persist = true, refetchInterval }: ReadOptions): {
  meta: { persist: boolean };
  gcTime?: number;
  refetchInterval?: number | false;
  placeholderData?: typeof keepPreviousData;
} {
  return {
    meta: { persist },
    refetchInterval,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...(!persist && { gcTime: 60_000 }),
  };
}

/** Reads an endpoint and keeps it live by the endpoint's `topics`. A null input waits. */
export function useApi<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  options: ReadOptions = {},
): UseQueryResult<OutputOf<E>, ApiError> {
  return useQuery<OutputOf<E>, ApiError>({
    queryKey: queryKeyOf(endpoint, input),
    queryFn: ({ signal }) => call(endpoint, input as InputOf<E>, { signal }),
    enabled: input !== null,
    ...(settings(options) as object),
  });
}

type ItemOf<E extends Endpoint> = OutputOf<E> extends Page<infer Item> ? Item : never;

export interface Pages<E extends Endpoint> {
  /** The items of every page loaded so far. */
  data: ItemOf<E>[] | undefined;
  /** For what comes beside the items, such as totals. */
  firstPage: OutputOf<E> | undefined;
  error: ApiError | null;
  refetch: () => unknown;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

/** Reads a list that the server gives by cursor. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  options: ReadOptions = {},
): Pages<E> {
  const query = useInfiniteQuery({
    queryKey: [...queryKeyOf(endpoint, input), 'pages'],
    queryFn: ({ signal, pageParam }) =>
      call(endpoint, { ...(input as object), cursor: pageParam ?? undefined } as InputOf<E>, {
        signal,
      }) as Promise<Page<ItemOf<E>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: input !== null,
    ...settings({ keepPrevious: true, ...options }),
  });
  const pages = query.data?.pages;
  return {
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    firstPage: pages?.[0] as OutputOf<E> | undefined,
    error: query.error as ApiError | null,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
  };
}
