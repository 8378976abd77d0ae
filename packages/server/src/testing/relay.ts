import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

/** Passes connections to servers on loopback, each in turn, as a load balancer does. It can hold their answers back. */
export async function startRelay(urls: string[]) {
  const sockets = new Set<Socket>();
  let turn = 0;
  let stalledUntil = 0;
  const server = createServer((client) => {
    const target = connect(Number(new URL(urls[turn++ % urls.length]!).port), '127.0.0.1');
    const held = new Transform({
      transform(chunk, _encoding, pass) {
        if (stalledUntil > Date.now()) setTimeout(pass, stalledUntil - Date.now(), null, chunk).unref();
        else pass(null, chunk);
      },
    });
    sockets.add(client.setNoDelay().on('close', () => sockets.delete(client)));
    pipeline(client, target.setNoDelay(), held, client, () => {});
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    stall: (ms: number) => void (stalledUntil = Date.now() + ms),
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
