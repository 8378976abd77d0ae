import { extraItemsApi } from '@haulyard/core/billing/settings-api';
import { driverApi, stopCommands } from '@haulyard/core/driver/api';
import { routeChanges } from '@haulyard/core/driver/changes';
import type { Message } from '@haulyard/core/messages/api';
import { inputTo } from '@haulyard/core/outbox/command';
import { type ReactNode, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useApi, useLive, useMe, useOnline } from '../api';
import { install } from '../device/install';
import { notify } from '../device/notify';
import { usePermission } from '../device/permissions';
import { previewOf } from '../messages/threads';
import { ownOutbox } from '../outbox';
import { routeNews } from './Notices';
import { sendPings, shareLocation } from './share-location';
import { useDay } from './useDay';

/** What goes on for as long as a driver is signed in, whichever screen is open. */
export function OnDuty(): ReactNode {
  const { user } = useMe();
  // Read now, while there is a signal, for forms that are opened where there is none.
  useApi(driverApi.choices, {});
  useApi(extraItemsApi.names, {});
  useEffect(() => void install(), []);
  useLocationSharing();
  useRouteAlerts();
  useLive<Message>('messages', (message) => {
    if (message.senderId !== user.id && AppState.currentState !== 'active')
      void notify('New message', previewOf(message));
  });
  return null;
}

function useLocationSharing(): void {
  const day = useDay().data;
  const permission = usePermission('location');
  const online = useOnline();
  useEffect(() => {
    if (day && permission) shareLocation(permission === 'allowed' ? day.shift : undefined);
  }, [day, permission]);
  useEffect(() => {
    if (!online) return;
    sendPings();
    return ownOutbox().commands.subscribe(sendPings);
  }, [online]);
}

function useRouteAlerts(): void {
  const day = useApi(driverApi.day, {}).data;
  const seen = useRef(day);
  useEffect(() => {
    const before = seen.current;
    seen.current = day;
    if (!day || before?.date !== day.date) return;
    const commands = ownOutbox().commands.get() ?? [];
    const skipped = commands.flatMap((command) => inputTo(stopCommands.skip, command)?.id ?? []);
    const changes = routeChanges(before.stops, day.stops, skipped);
    if (changes.length === 0) return;
    routeNews.set([...routeNews.get().filter((old) => !changes.includes(old)), ...changes]);
    void notify('Your route changed', changes.join('. '));
  }, [day]);
  useEffect(() => () => routeNews.set([]), []);
}
