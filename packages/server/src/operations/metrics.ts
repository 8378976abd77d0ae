import { unauthorized } from '@haulyard/core/contract/errors';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { isFromOperatorsMachine } from '../accounts/sign-up';
import { sameSecret } from '../runtime/secrets';
import type { Services } from '../runtime/services';

const FROM_DATABASE = {
  jobs_due: [
    'Jobs that are due and not finished',
    'select count(*) from graphile_worker.jobs where run_at <= now() and attempts < max_attempts',
  ],
  jobs_failed: [
    'Jobs that have used up their tries',
    'select count(*) from graphile_worker.jobs where attempts >= max_attempts and last_error is not null',
  ],
  backup_timestamp_seconds: [
    'When the last good backup was made',
    'select coalesce(extract(epoch from max(made_at)), 0) from backups where error is null',
  ],
} as const;

/** Logs and times every request by its route's pattern, never its URL, which can hold a credential. */
export function observeRequests(app: FastifyInstance, { config, pool }: Services): void {
  const registry = new Registry();
  const registers = [registry];
  const seconds = new Histogram({
    name: 'haulyard_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.25, 1, 8],
    registers,
  });
  for (const [name, [help, text]] of Object.entries(FROM_DATABASE)) {
    const gauge: Gauge = new Gauge({
      name: `haulyard_${name}`,
      help,
      registers,
      collect: async () => gauge.set(Number((await pool.query({ text, rowMode: 'array' })).rows[0]![0])),
    });
  }

  app.addHook(
    'onResponse',
    ({ method, routeOptions, caller, log }, { statusCode: status, elapsedTime }, done) => {
      const labels = { method, route: routeOptions.url ?? 'none', status };
      seconds.observe(labels, elapsedTime / 1000);
      log.info({
        ...labels,
        ms: Math.round(elapsedTime),
        companyId: caller?.companyId,
        role: caller?.actor.role,
      });
      done();
    },
  );

  let sampling = false;
  app.get('/metrics', async (request, reply) => {
    const token = config.variables.METRICS_TOKEN;
    const allowed = token
      ? sameSecret(request.headers.authorization ?? '', `Bearer ${token}`)
      : isFromOperatorsMachine(config, request);
    if (!allowed) throw unauthorized('Send METRICS_TOKEN as a bearer token.');
    // These wake the process a hundred times a second, so they start only once somebody is collecting.
    if (!sampling) collectDefaultMetrics({ register: registry });
    sampling = true;
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
