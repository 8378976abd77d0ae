import fastifyStatic from '@fastify/static';
import { trackingPath } from '@haulyard/core/tracking/link';
import type { FastifyInstance } from 'fastify';
import { shipped } from '../paths';

/** One static page serves every link, and asks for its own order. Its assets are named by their content. */
export async function servePage(app: FastifyInstance): Promise<void> {
  const built = shipped('packages/track/dist');
  await app.register(fastifyStatic, {
    root: `${built}/assets`,
    prefix: trackingPath('assets/'),
    immutable: true,
    maxAge: '365d',
    suppressWarning: true,
  });
  app.get(trackingPath(':slug'), (_request, reply) =>
    reply.header('cache-control', 'no-cache').sendFile('index.html', built, { cacheControl: false }),
  );
}
