import { randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify, { type FastifyRequest } from 'fastify';

export type Form = Record<string, string>;
export type Handler = (form: Form, id: string) => unknown;

export const STRIPE_KEY = 'sk_test_standIn';

export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly type = 'invalid_request_error',
  ) {
    super(message);
  }
}

/** Serves handlers as Stripe does: a bearer key, form bodies, its error envelope, and idempotency keys. */
export async function serveStripeApi(api: Record<string, Handler>) {
  const replies = new Map<string, { request: string; status: number; body: unknown }>();
  const faults = { down: false, loseReplies: 0 };

  function answer(request: FastifyRequest, handle: Handler): { status: number; body: unknown } {
    const form = (request.body ?? request.query) as Form;
    const key = String(request.headers['idempotency-key'] ?? randomUUID());
    const sent = JSON.stringify([request.url, form]);
    const attempt = (run: () => unknown) => {
      try {
        return { status: 200, body: structuredClone(run()) };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { status: error.status, body: { error: { type: error.type, message: error.message } } };
      }
    };
    const refuse = (refusal: Refusal) =>
      attempt(() => {
        throw refusal;
      });
    if (faults.down) return refuse(new Refusal(503, 'Stripe is unavailable.', 'api_error'));
    if (request.headers.authorization !== `Bearer ${STRIPE_KEY}`)
      return refuse(new Refusal(401, 'Invalid API Key provided'));
    const first = replies.get(key) ?? {
      request: sent,
      ...attempt(() => handle(form, (request.params as Form).id!)),
    };
    replies.set(key, first);
    return first.request === sent
      ? first
      : refuse(new Refusal(400, 'Keys can only be used with the same parameters.', 'idempotency_error'));
  }

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formbody);
  for (const [name, handle] of Object.entries(api)) {
    const [method, path] = name.split(' ') as [string, string];
    app.route({
      method,
      url: path,
      handler(request, reply) {
        const { status, body } = answer(request, handle);
        if (faults.loseReplies === 0) return void reply.status(status).send(body);
        faults.loseReplies--;
        request.socket.destroy();
      },
    });
  }
  app.get('/checkout/:id', async () => 'A stand-in for Stripe Checkout');
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  return { url, faults, stop: () => app.close() };
}
