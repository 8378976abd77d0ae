import { randomBytes } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';

export const SAMPLE_TWILIO_KEYS = {
  accountSid: `AC${'0'.repeat(32)}`,
  authToken: 'sample-token',
  sender: '+12175550199',
};

export interface TwilioStandIn {
  url: string;
  /** The form fields of each message that it took. */
  messages: Record<string, string>[];
  /** Numbers that have replied STOP. */
  blocked: Set<string>;
  /** What goes wrong with the next messages: turned away, or taken with the answer lost. */
  faults: ('throttle' | 'loseAnswer')[];
  stop(): Promise<void>;
}

/** The two calls of Twilio's 2010-04-01 API that Haulyard makes. */
export async function startTwilioStandIn(): Promise<TwilioStandIn> {
  const { accountSid, authToken } = SAMPLE_TWILIO_KEYS;
  const state: Pick<TwilioStandIn, 'messages' | 'blocked' | 'faults'> = {
    messages: [],
    blocked: new Set(),
    faults: [],
  };
  const refusal = (status: number, code: number, message: string): object => ({
    status,
    code,
    message,
    more_info: `https://www.twilio.com/docs/errors/${code}`,
  });
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formbody);
  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Basic ${btoa(`${accountSid}:${authToken}`)}`)
      await reply.code(401).send(refusal(401, 20003, 'Authenticate'));
  });
  app.get(`/2010-04-01/Accounts/${accountSid}.json`, async () => ({ sid: accountSid, status: 'active' }));
  app.post<{ Body: Record<string, string> }>(
    `/2010-04-01/Accounts/${accountSid}/Messages.json`,
    async ({ body, socket }, reply) => {
      const fault = state.faults.shift();
      if (fault === 'throttle') return reply.code(429).send(refusal(429, 20429, 'Too Many Requests'));
      if (state.blocked.has(body.To!))
        return reply.code(400).send(refusal(400, 21610, 'Attempt to send to unsubscribed recipient'));
      state.messages.push({ ...body });
      if (fault === 'loseAnswer') socket.destroy();
      return reply
        .code(201)
        .send({ sid: `SM${randomBytes(16).toString('hex')}`, status: 'queued', to: body.To });
    },
  );
  return { ...state, url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}
