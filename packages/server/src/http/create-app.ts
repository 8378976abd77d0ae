import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@haulyard/core/contract/errors';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import helmet from 'helmet';
import { observeRequests } from '../operations/metrics';
import type { Feature } from '../runtime/feature';
import type { Services } from '../runtime/services';
import { openApiDocument } from './openapi';
import { sendError } from './send-error';
import { serveRoute } from './serve-route';
import { serveWebApp } from './web-app';

export async function createApp(services: Services, features: Feature[]): Promise<FastifyInstance> {
  const { config } = services;
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // Its request log holds whole URLs, and some of those are credentials.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    forceCloseConnections: true,
    frameworkErrors: sendError,
    routerOptions: { maxParamLength: 500 },
  });
  app.decorateRequest('caller', null);
  app.setErrorHandler(sendError);
  observeRequests(app, services);

  const https = config.publicUrl?.startsWith('https:') ?? false;
  // Built once. Fastify's plugin for it parses the policy anew with every request.
  const secure = helmet({
    strictTransportSecurity: https && { includeSubDomains: false },
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'blob:', 'data:'],
        'worker-src': ["'self'", 'blob:'],
        'frame-src': ["'self'", 'blob:'],
        'font-src': ["'self'", 'data:'],
        // react-native-web writes its styles at run time.
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': https ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  await app.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      new ApiError(429, { code: 'tooMany', message: `Too many tries. Wait ${after}.` }),
  });

  const routes = features.flatMap((feature) => feature.routes ?? []);
  for (const route of routes) serveRoute(app, services, route);
  for (const { plugin } of features) if (plugin) await app.register((scope) => plugin(scope, services));

  let document: object | undefined;
  app.get('/openapi.json', async () => (document ??= openApiDocument(routes.map((route) => route.endpoint))));
  app.get('/healthz', async () => {
    await services.pool.query('select 1');
    return { status: 'ok' };
  });
  await serveWebApp(app);
  return app;
}
