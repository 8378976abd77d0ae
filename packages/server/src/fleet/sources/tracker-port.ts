import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { z } from 'zod';
import { readVariables } from '../../runtime/config';
import type { Stop } from '../../runtime/feature';
import { messageOf, OperatorError } from '../../runtime/operator-error';
import type { Services } from '../../runtime/services';
import { serveTracker } from './serve-tracker';

const Settings = z.object({
  TRACKER_PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).optional(),
  TRACKER_HOST: z.string().optional(),
});
const MAX_CONNECTIONS = 10_000;

const openPorts = new WeakMap<Services, number>();

/** What an installer types into a tracker. */
export function trackerAddress(services: Services): { host: string; port: number } | null {
  const port = openPorts.get(services);
  return port ? { host: new URL(services.publicUrl).hostname, port } : null;
}

/** Listens for Teltonika trackers, if the operator has named a port. */
export async function openTrackerPort(services: Services): Promise<Stop> {
  const { config, log } = services;
  const { TRACKER_PORT: port, TRACKER_HOST: host = config.host } = readVariables(Settings, config.variables);
  if (port === undefined) return async () => {};

  const serving = new Map<Socket, Promise<unknown>>();
  // Half open, so that a tracker that has finished sending still gets its acknowledgement.
  const server = createServer({ noDelay: true, keepAlive: true, allowHalfOpen: true }, (socket) => {
    const served = serveTracker(services, socket)
      .catch((error: unknown) => log.info({ reason: messageOf(error) }, "A tracker's connection ended"))
      .finally(() => serving.delete(socket.destroy()));
    serving.set(socket, served);
  });
  server.maxConnections = MAX_CONNECTIONS;
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new OperatorError(
      `Can't listen for trackers on ${host}, port ${port}: ${messageOf(error)}. Check TRACKER_HOST and TRACKER_PORT.`,
    );
  });
  server.on('error', (err) => log.error({ err }, "The trackers' port could not take a connection"));
  openPorts.set(services, (server.address() as AddressInfo).port);

  return async () => {
    server.close();
    for (const socket of serving.keys()) socket.destroy();
    await Promise.all(serving.values());
  };
}
