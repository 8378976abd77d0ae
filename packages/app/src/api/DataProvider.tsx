import { accountsApi } from '@haulyard/core/accounts/api';
import { ApiError } from '@haulyard/core/contract/errors';
import { focusManager, QueryClient, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { call } from './call';
import { connection, useOnline } from './connection';
import { CACHE_MS, createPersister } from './persistence';
import { useApi } from './queries';
import { connectRealtime } from './realtime';
import { cacheKeyOf, session, updateMe, useSession } from './session';
import { refreshInto } from './topics';

const PROBE_MS = 3000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // What the device says of its network is a guess; only asking the server settles it.
        networkMode: 'always',
        gcTime: 86_400_000,
        retry: (failures, error) => failures < 1 && error instanceof ApiError && error.transient,
      },
    },
  });
}

/** The read cache of whoever is signed in, kept fresh. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const { me } = useSession();
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createPersister(cacheKeyOf(session.get())),
    maxAge: CACHE_MS,
    buster: me?.user.role,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }: { state: { data: unknown }; meta?: Record<string, unknown> }) =>
        state.data !== undefined && meta?.persist === true,
    },
  }));
  useEffect(() => {
    refreshInto(client);
    const watch = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => watch?.remove();
  }, [client]);

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <Restored>
        {me && <KeepFresh />}
        {children}
      </Restored>
    </PersistQueryClientProvider>
  );
}

function Restored({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}

function probe(): void {
  call(accountsApi.me, {}).catch(() => {});
}

function KeepFresh(): ReactNode {
  const client = useQueryClient();
  const online = useOnline();
  const { data: me, isFetchedAfterMount } = useApi(accountsApi.me, {});
  useEffect(() => {
    if (me && isFetchedAfterMount) void updateMe(me);
  }, [me, isFetchedAfterMount]);

  useEffect(() => {
    const refetchAll = (): void =>
      void client.invalidateQueries({ predicate: ({ meta }) => meta?.persist === true });
    const stops = [
      connectRealtime({ onReady: refetchAll, onLost: probe }),
      connection.subscribe(() => connection.get().state === 'online' && refetchAll()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client]);

  useEffect(() => {
    if (online) return;
    const timer = setInterval(probe, PROBE_MS);
    return () => clearInterval(timer);
  }, [online]);
  return null;
}
