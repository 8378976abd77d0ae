// A stand-in for Intuit's OAuth and Accounting APIs over real HTTP, for tests and the demo. It follows Intuit's
// documentation, and has not been compared with the live service.
import { randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Entity } from '../quickbooks/entities';
import { receivePayment } from './bookkeeper';
import { type Body, Refusal, StandInBooks } from './stand-in-books';
import { booksPage, consentPage } from './stand-in-pages';
import { answerChanges, answerQuery } from './stand-in-query';

/** `loseReply` does the work, then drops the connection. */
export type Mishap = 'down' | 'throttle' | 'loseReply' | undefined;

export interface Realm {
  id: string;
  books: StandInBooks;
  grant: { access: string | null; refresh: string; issuedAt: number } | null;
  isDown: boolean;
  /** QuickBooks sends some faults with HTTP 200. */
  faultStatus: 200 | 400;
  /** Sees each call, as "POST invoice", before it is answered. */
  interfere: (call: string) => Mishap | Promise<Mishap>;
  calls: string[];
  /** By `requestid`. */
  replies: Map<string, object>;
}

type Texts = Record<string, string>;
export type StandIn = Awaited<ReturnType<typeof startQuickBooksStandIn>>;

const CLIENT = { id: 'stand-in-client', secret: 'stand-in-secret' };
const ENTITIES: Entity[] = ['Customer', 'Item', 'Invoice', 'CreditMemo', 'Payment'];
const HTML = 'text/html; charset=utf-8';
const ACCESS_SECONDS = 3600;

const fault = (code: string, Detail: string) => ({
  Fault: { Error: [{ Message: Detail, Detail, code }], type: 'ValidationFault' },
});

export async function startQuickBooksStandIn(now = () => new Date()) {
  const realms: Realm[] = [];
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formbody);
  serveOAuth(app, realms, now);
  serveAccounting(app, realms, now);

  app.get('/', (_request, reply) => reply.type(HTML).send(booksPage(realms.at(-1)!)));
  app.post<{ Body: Texts }>('/', ({ body: { action } }, reply) => {
    const realm = realms.at(-1)!;
    const open = realm.books.all('Invoice').findLast(({ Balance }) => Balance! > 0);
    if (action === 'toggle') realm.isDown = !realm.isDown;
    if (action === 'revoke') realm.grant = null;
    if (action === 'pay' && open) receivePayment(realm.books, open);
    return reply.redirect('/', 303);
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    variables: {
      QUICKBOOKS_URL: url,
      QUICKBOOKS_CLIENT_ID: CLIENT.id,
      QUICKBOOKS_CLIENT_SECRET: CLIENT.secret,
    },
    stop: () => app.close(),
    /** The sign-in page offers the newest. */
    addRealm(name = 'Sample Books') {
      const realm: Realm = {
        id: `9341450${String(realms.length).padStart(9, '0')}`,
        books: new StandInBooks(name, now),
        grant: null,
        isDown: false,
        faultStatus: 400,
        interfere: () => undefined,
        calls: [],
        replies: new Map(),
      };
      realms.push(realm);
      return realm;
    },
    /** Presses Connect on the sign-in page, and gives the address that the browser is sent back to. */
    async consent(signInUrl: string) {
      const body = new URLSearchParams({ allow: 'yes' });
      return new URL(
        (await fetch(signInUrl, { method: 'POST', body, redirect: 'manual' })).headers.get('location')!,
      );
    },
  };
}

function serveOAuth(app: FastifyInstance, realms: Realm[], now: () => Date) {
  const codes = new Map<string, { realm: Realm; redirectUri: string }>();
  const isClient = (header?: string) => header === `Basic ${btoa(`${CLIENT.id}:${CLIENT.secret}`)}`;

  app.all<{ Querystring: Texts; Body?: Texts }>('/connect/oauth2', ({ method, query, body }, reply) => {
    const { client_id, response_type, scope, redirect_uri, state } = query;
    if (
      client_id !== CLIENT.id ||
      response_type !== 'code' ||
      scope !== 'com.intuit.quickbooks.accounting' ||
      !state ||
      !redirect_uri
    )
      return reply.code(400).send('The sign-in request is not valid.');
    const realm = realms.at(-1)!;
    if (method === 'GET') return reply.type(HTML).send(consentPage(realm));
    const code = randomUUID();
    codes.set(code, { realm, redirectUri: redirect_uri });
    const answer: Texts = body?.allow
      ? { code, state, realmId: realm.id }
      : { error: 'access_denied', state };
    return reply.redirect(`${redirect_uri}?${new URLSearchParams(answer)}`, 303);
  });

  app.post<{ Body: Texts }>('/oauth2/v1/tokens/bearer', ({ headers, body }, reply) => {
    if (!isClient(headers.authorization)) return reply.code(401).send({ error: 'invalid_client' });
    const issued = codes.get(body.code!);
    codes.delete(body.code!);
    const realm =
      body.grant_type === 'refresh_token'
        ? realms.find(({ grant }) => grant && grant.refresh === body.refresh_token)
        : issued?.redirectUri === body.redirect_uri && issued?.realm;
    if (!realm) return reply.code(400).send({ error: 'invalid_grant' });
    realm.calls.push(body.grant_type!);
    // Intuit rotates a refresh token about daily. Here each use does, so a client that fails to store it fails at once.
    const { access, refresh } = (realm.grant = {
      access: randomUUID(),
      refresh: randomUUID(),
      issuedAt: +now(),
    });
    return {
      token_type: 'bearer',
      access_token: access,
      expires_in: ACCESS_SECONDS,
      refresh_token: refresh,
      x_refresh_token_expires_in: 8_726_400,
    };
  });

  app.post<{ Body: Texts }>('/v2/oauth2/tokens/revoke', ({ headers, body: { token } }, reply) => {
    const realm = realms.find(({ grant }) => grant && (grant.refresh === token || grant.access === token));
    if (!realm || !isClient(headers.authorization) || !headers['content-type']?.includes('json'))
      return reply.code(400).send();
    realm.grant = null;
    return reply.send();
  });
}

function serveAccounting(app: FastifyInstance, realms: Realm[], now: () => Date) {
  app.all<{ Params: Texts; Querystring: Texts; Body?: Body }>(
    '/v3/company/:realmId/:resource/:id?',
    async (request, reply) => {
      const { params, query, body } = request;
      const realm = realms.find(({ id }) => id === params.realmId);
      if (!realm) return reply.code(403).send(fault('3100', 'ApplicationAuthorizationFailed'));
      const call = `${request.method} ${params.resource}`;
      realm.calls.push(call);
      const mishap = realm.isDown ? 'down' : await realm.interfere(call);
      reply.header('intuit_tid', randomUUID());
      if (mishap === 'down') return reply.code(503).type(HTML).send('<h1>Service Unavailable</h1>');
      if (mishap === 'throttle') return reply.code(429).send(fault('3001', 'ThrottleExceeded'));

      const { grant } = realm;
      const token = request.headers.authorization?.replace('Bearer ', '');
      if (!grant || token !== grant.access || +now() - grant.issuedAt > ACCESS_SECONDS * 1000) {
        const error = [{ message: 'AuthenticationFailed', detail: `Token expired: ${token}`, code: '3200' }];
        return reply.code(401).send({ fault: { error, type: 'AUTHENTICATION' } });
      }

      let answer = realm.replies.get(query.requestid!);
      try {
        answer ??= perform(realm.books, params, query, body, now());
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        answer = fault(error.code, error.message);
      }
      if (query.requestid) realm.replies.set(query.requestid, answer);
      if (mishap === 'loseReply') request.socket.destroy();
      return reply
        .code('Fault' in answer ? realm.faultStatus : 200)
        .send({ ...answer, time: now().toISOString() });
    },
  );
}

function perform(
  books: StandInBooks,
  { resource, id }: Texts,
  query: Texts,
  body: Body | undefined,
  now: Date,
): object {
  if (resource === 'query') return { QueryResponse: answerQuery(books, query.query!) };
  if (resource === 'cdc')
    return { CDCResponse: answerChanges(books, query.entities!, query.changedSince!, now) };
  if (resource === 'companyinfo') return { CompanyInfo: { CompanyName: books.name, Country: books.country } };
  if (resource === 'preferences')
    return {
      Preferences: {
        TaxPrefs: { UsingSalesTax: books.usesSalesTax },
        CurrencyPrefs: { HomeCurrency: { value: books.currency } },
      },
    };

  const entity = ENTITIES.find((name) => name.toLowerCase() === resource);
  if (!entity || (query.requestid ?? '').length > 50) throw new Refusal('500', 'Unsupported Operation');
  if (!body) return { [entity]: books.read(entity, id) };
  const { operation = 'update', include } = query;
  if (entity === 'Payment' ? include === 'void' : entity === 'Invoice' && operation === 'void')
    return { [entity]: books.void(entity, body) };
  if (operation === 'void') throw new Refusal('500', 'Unsupported Operation');
  return { [entity]: operation === 'delete' ? books.delete(entity, body) : books.save(entity, body) };
}
