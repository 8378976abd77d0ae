import websocket, { type WebSocket } from '@fastify/websocket';
import { OFFICE } from '@haulyard/core/accounts/roles';
import { ApiError, forbidden } from '@haulyard/core/contract/errors';
import {
  CLOSE_UNAUTHORIZED,
  HEARTBEAT_MS,
  REALTIME_PATH,
  type ServerFrame,
} from '@haulyard/core/contract/realtime';
import type { FastifyRequest } from 'fastify';
import { type Caller, identify } from '../accounts/identify';
import type { Feature } from '../runtime/feature';
import type { Services } from '../runtime/services';
import type { Actor } from '../runtime/work';
import type { AddressedHint } from './hub';

const FIRST_FRAME_MS = 10_000;
const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;
const CLOSE_TRY_AGAIN = 1013;

export const realtime: Feature = {
  async plugin(app, services) {
    await app.register(websocket, { options: { maxPayload: 4096 } });
    const onRequest = async (request: FastifyRequest): Promise<void> => checkOrigin(request, services);
    app.get(REALTIME_PATH, { websocket: true, onRequest }, (socket) => serve(socket, services));
  },
};

/** A phone sends no Origin, or the server's own. Another site's page is refused. */
function checkOrigin({ headers: { origin }, host }: FastifyRequest, { publicUrl }: Services): void {
  if (!origin || origin === publicUrl || (URL.canParse(origin) && new URL(origin).host === host)) return;
  throw forbidden('This page is not served by Haulyard.');
}

function mayHear(actor: Actor, { audience }: AddressedHint): boolean {
  if (
    OFFICE.includes(actor.role) ||
    audience?.roles?.includes(actor.role) ||
    audience?.userIds?.includes(actor.id)
  )
    return true;
  return actor.customerId !== null && audience?.customerId === actor.customerId;
}

function serve(socket: WebSocket, services: Services): void {
  let token = '';
  let caller: Caller | undefined;
  let stopListening: (() => void) | undefined;
  // Checks and deliveries take turns, so that nothing goes to someone whose access is being rechecked.
  let turn = Promise.resolve();
  let checking = false;

  function send(frame: ServerFrame): void {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(JSON.stringify(frame));
  }

  async function check(): Promise<void> {
    try {
      const found = await identify(services, token);
      if (caller && caller.actor.id !== found.actor.id) return socket.close(CLOSE_UNAUTHORIZED);
      caller = found;
    } catch (error) {
      socket.close(error instanceof ApiError ? CLOSE_UNAUTHORIZED : CLOSE_TRY_AGAIN);
    }
  }

  function hear(all: AddressedHint[]): void {
    turn = turn.then(async () => {
      if (all.some(({ hint }) => hint.topic === 'users')) await check();
      const hints = all.filter((one) => mayHear(caller!.actor, one)).map(({ hint }) => hint);
      if (hints.length > 0) send({ type: 'hints', hints });
    });
  }

  socket.on('message', (frame: Buffer) => {
    token = tokenIn(frame);
    if (checking) return;
    checking = true;
    turn = turn.then(async () => {
      checking = false;
      await check();
      if (stopListening || !caller || socket.readyState !== socket.OPEN) return;
      stopListening = services.hub.listen(caller.companyId, { hear, missed: () => send({ type: 'ready' }) });
      send({ type: 'ready' });
    });
  });

  const firstFrame = setTimeout(() => caller ?? socket.close(CLOSE_UNAUTHORIZED), FIRST_FRAME_MS);
  const heartbeat = setInterval(() => {
    turn = turn.then(check).then(() => send({ type: 'hints', hints: [] }));
  }, HEARTBEAT_MS);
  socket.on('close', () => {
    clearTimeout(firstFrame);
    clearInterval(heartbeat);
    stopListening?.();
  });
}

function tokenIn(frame: Buffer): string {
  try {
    return String(JSON.parse(frame.toString()).token);
  } catch {
    return '';
  }
}
