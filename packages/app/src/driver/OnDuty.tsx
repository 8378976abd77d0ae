import { extraItemsApi } from '@haulyard/core/billing/settings-api';
import { driverApi, stopCommands } from '@haulyard/core/driver/api';
import { routeChanges } from '@haulyard/core/driver/changes';
import { stopCommandsIn } from '@haulyard/core/driver/overlay';
import type { Message } from '@haulyard/core/messages/api';
import { inputTo, newerThan } from '@haulyard/core/outbox/command';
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
  const { data: day, dataUpdatedAt: readAt } = useApi(driverApi.day, {});
  const seen = useRef({ day, readAt });
  useEffect(() => {
    const before = seen.current;
    seen.current = { day, readAt };
    if (!day || before.day?.date !== day.date) return;
    const commands = newerThan(before.readAt, ownOutbox().commands.get() ?? []);
    // The driver knows of a stop that they skipped, or that the answer to their own work has told them about.
    const known = stopCommandsIn(commands).filter(
      (one) => one.reply?.message || inputTo(stopCommands.skip, one),
    );
    const changes = routeChanges(
      before.day.stops,
      day.stops,
      known.map(({ input }) => input.id),
    );
    if (changes.length === 0) return;
    routeNews.set([...routeNews.get().filter((old) => !changes.includes(old)), ...changes]);
    void notify('Your route changed', changes.join('. '));
  }, [day, readAt]);
  useEffect(() => () => routeNews.set([]), []);
}
