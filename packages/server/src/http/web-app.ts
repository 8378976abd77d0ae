import fastifyStatic from '@fastify/static';
import { notFound } from '@haulyard/core/contract/errors';
import type { FastifyInstance } from 'fastify';
import { shipped } from '../paths';

/** Serves the browser build. Any page that is not a file is a screen of the app. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: shipped('packages/app/dist'),
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    // The build puts a hash of its content in each asset's name.
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        /[\\/]assets[\\/]/.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' && !/^\/(api|assets|maps)\/|^[^?]*\.\w+(\?|$)/.test(request.url);
    if (!isScreen) throw notFound('There is nothing at this address.');
    return reply.sendFile('index.html');
  });
}
