// Part of the service worker: a tap on a notification brings the app to the front.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  const windows = self.clients.matchAll({ type: 'window' });
  event.waitUntil(windows.then(([open]) => (open ? open.focus() : self.clients.openWindow('/'))));
});
