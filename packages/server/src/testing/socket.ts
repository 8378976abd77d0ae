import { once } from 'node:events';
import { type Hint, REALTIME_PATH } from '@haulyard/core/contract/realtime';
import WebSocket from 'ws';
import type { Target } from './hauler';

/** Subscribes as the app does, and keeps every hint. `closed` gives the close code. */
export async function listenAs(
  target: Target,
  { tokens }: { tokens: { accessToken: string } },
  origin?: string,
) {
  const socket = new WebSocket(target.url.replace('http', 'ws') + REALTIME_PATH, { origin });
  const hints: Hint[] = [];
  await once(socket, 'open');
  const closed = once(socket, 'close').then(([code]) => code as number);
  socket.on('message', (frame) => hints.push(...(JSON.parse(String(frame)).hints ?? [])));
  socket.send(JSON.stringify({ token: tokens.accessToken }));
  await Promise.race([once(socket, 'message'), closed]);
  return { hints, closed };
}
