import type { Endpoint } from '@haulyard/core/contract/endpoint';
import { forbidden, unauthorized, unavailable } from '@haulyard/core/contract/errors';
import { CHANGED_HEADER } from '@haulyard/core/contract/realtime';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { type Caller, identify } from '../accounts/identify';
import { isDeadlock } from '../database/errors';
import type { AddressedHint } from '../realtime/hub';
import { fingerprint } from '../runtime/secrets';
import type { Services } from '../runtime/services';
import { inCompany, TOO_SLOW, type UserWork } from '../runtime/work';
import { checkRefs, refsIn } from './check-refs';
import { once } from './idempotency';
import { gatherInput, jsonSchemaOf, validate } from './read-input';
import type { Exchange, Route, Sendable } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const TIME_LIMIT_MS = 8000;
const DEADLOCK_TRIES = 3;
const NO_BYTES = Buffer.alloc(0);

/** Every request takes these steps: admit the caller, check their refs, validate, handle, and keep to the output's shape. */
export function serveRoute(app: FastifyInstance, services: Services, route: Route): void {
  const { endpoint } = route;
  const inputSchema = jsonSchemaOf(endpoint.input, 'input');
  const isDownload = Boolean(endpoint.output.meta()?.download);
  const streams = 'streams' in route && route.streams;
  // Parsing drops every field that the contract does not name, so a whole row never leaks.
  const shaped = (answer: unknown): unknown =>
    isDownload ? answer : endpoint.output.parse(answer === undefined ? {} : answer);

  async function answer(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
    const input = gatherInput(endpoint, inputSchema, request);
    const refs = request.caller ? refsIn(inputSchema, input) : new Map();
    const exchange = exchangeFor(services, request, reply, streams ? undefined : Date.now() + TIME_LIMIT_MS);

    if ('open' in route) {
      if (refs.size > 0) await exchange.asCaller((work) => checkRefs(work, refs));
      return shaped(await route.open(exchange, validate(endpoint, input) as never));
    }
    return exchange.asCaller((work) => {
      const handle = async (): Promise<unknown> => {
        await checkRefs(work, refs);
        return shaped(await route.inTransaction(work, validate(endpoint, input) as never, exchange.bytes));
      };
      const key = request.headers['idempotency-key'];
      if (!key || endpoint.method === 'GET' || isDownload) return handle();
      const hash = fingerprint(
        JSON.stringify([endpoint.method, endpoint.path, input, fingerprint(exchange.bytes)]),
      );
      return once(work, String(key), hash, handle);
    });
  }

  void app.register(async (scope) => {
    if (endpoint.upload) {
      scope.removeAllContentTypeParsers();
      if (streams) scope.addContentTypeParser('*', (_request, _body, done) => done(null));
      else scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    }
    scope.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.upload?.maxBytes ?? endpoint.maxBodyBytes,
      config: endpoint.perMinute ? { rateLimit: { max: endpoint.perMinute, timeWindow: 60_000 } } : {},
      // Before the body is read, so that a stranger cannot make the server take in a large one.
      onRequest: async (request) => {
        if (endpoint.access !== 'public')
          request.caller = await withinLimit(admit(services, endpoint, request));
      },
      handler: async (request, reply) => {
        const result = await (streams ? answer(request, reply) : withinLimit(answer(request, reply)));
        if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
        return isDownload
          ? sendDownload(reply, result as Sendable)
          : reply.type('application/json').send(JSON.stringify(result));
      },
    });
  });
}

async function admit(services: Services, { access }: Endpoint, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw unauthorized();
  const caller = await identify(services, token);
  if (access === 'operator' ? !caller.operator : !access.includes(caller.actor.role)) throw forbidden();
  return caller;
}

function exchangeFor(
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply,
  deadline?: number,
): Exchange {
  const { caller } = request;
  const changed = new Set<string>();
  const onCommitted = (hints: AddressedHint[]): void => {
    for (const { hint } of hints) if (hint.data === undefined) changed.add(hint.topic);
    if (changed.size > 0 && !reply.sent) reply.header(CHANGED_HEADER, [...changed].join(','));
  };
  return {
    services,
    request,
    reply,
    caller,
    bytes: Buffer.isBuffer(request.body) ? request.body : NO_BYTES,
    async asCaller(operation) {
      if (!caller) throw unauthorized();
      for (let tries = 1; ; tries++) {
        try {
          const options = { actor: caller.actor, deadline, onCommitted };
          return await inCompany(services, caller.companyId, (work) => operation(work as UserWork), options);
        } catch (error) {
          if (!isDeadlock(error) || tries === DEADLOCK_TRIES) throw error;
        }
      }
    },
  };
}

function withinLimit<Result>(result: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(unavailable(TOO_SLOW)), TIME_LIMIT_MS);
    result.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function sendDownload(reply: FastifyReply, download: Sendable): FastifyReply {
  if ('redirect' in download) return reply.redirect(download.redirect, 303);
  if (download.filename) reply.header('content-disposition', contentDisposition(download.filename));
  return reply
    .type(download.contentType)
    .headers(download.headers ?? {})
    .send(download.body);
}
