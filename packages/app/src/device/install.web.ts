import type { Installation } from './install';

export async function install(): Promise<Installation> {
  if (__DEV__ || !navigator.serviceWorker) return 'needsConnection';
  // Otherwise a browser that is short of room may clear the outbox.
  void navigator.storage.persist();
  if (!(await navigator.serviceWorker.register('/sw.js').catch(() => navigator.serviceWorker.controller)))
    return 'needsConnection';
  await navigator.serviceWorker.ready;
  return matchMedia('(display-mode: standalone)').matches ? 'installed' : 'opensOffline';
}
