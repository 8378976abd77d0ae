import { checkPermission } from './system-permissions';

export async function notify(title: string, body: string): Promise<void> {
  if ((await checkPermission('notifications')) !== 'allowed') return;
  // A phone's browser shows notifications only through a service worker.
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(title, { body, icon: '/icon-192.png' });
}
