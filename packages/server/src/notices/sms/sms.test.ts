import { createHmac } from 'node:crypto';
import { customersApi } from '@haulyard/core/customers/api';
import { noticesApi } from '@haulyard/core/notices/api';
import { smsApi } from '@haulyard/core/notices/sms-api';
import { at, setStatus } from '../../fleet/testing/drive';
import { stockedHauler } from '../../testing/hauler';
import { serverForFile } from '../../testing/server';
import {
  SAMPLE_TWILIO_KEYS as KEYS,
  startTwilioStandIn,
  type TwilioStandIn,
} from '../testing/twilio-stand-in';
import { smsNumberOf } from './sms-number';

const PUBLIC_URL = 'https://haul.example.test';
const FOREMAN = '+12175550142';

let twilio: TwilioStandIn;
const server = serverForFile(async () => ({
  TWILIO_API_URL: (twilio = await startTwilioStandIn()).url,
  PUBLIC_URL,
  HAULYARD_OPEN_SIGN_UP: 'true',
}));
beforeEach(() => void (twilio.messages.splice(0), twilio.blocked.clear()));
afterAll(() => twilio.stop());

async function post(url: string, fields: Record<string, string>, token = KEYS.authToken) {
  const signature = createHmac('sha1', token)
    .update(url + Object.entries(fields).sort().flat().join(''))
    .digest('base64');
  const request = {
    method: 'POST',
    headers: { 'x-twilio-signature': signature },
    body: new URLSearchParams(fields),
  };
  return (await fetch(url.replace(PUBLIC_URL, server.url), request)).status;
}

async function setUp() {
  const { admin, customer, assigned } = await stockedHauler(server);
  const customerId = customer.id;
  await admin.call(smsApi.connect, { ...KEYS, sender: '(217) 555-0199' });
  await admin.call(customersApi.addContact, { customerId, name: 'Never asked', phone: '217-555-0143' });
  const { id } = await admin.call(customersApi.addContact, {
    customerId,
    name: 'Foreman',
    phone: '217.555.0142',
  });
  await admin.call(noticesApi.choose, {
    customerId,
    contactId: id,
    mailNotices: [],
    smsNotices: ['onTheWay'],
  });
  return {
    call: admin.call,
    setOff: async () => (await setStatus(server, await assigned(), 'enRoute'), server.runJobs()),
    latest: async () => (await admin.call(smsApi.texts, {})).items[0]!,
    optedOut: async () => (await admin.call(noticesApi.recipients, { customerId })).recipients[1]!.optedOut,
  };
}

test('only those who asked get a text, with the link, a way out and a short life', async () => {
  await (await setUp()).setOff();
  expect(twilio.messages).toMatchObject([{ To: FOREMAN, From: '+12175550199', ValidityPeriod: '1800' }]);
  expect(twilio.messages[0]!.Body).toMatch(
    /^Test Hauling: Swap 20 yd is on the way to 120 Quarry Rd.* https:\S+\/t\/\S{22}\nReply STOP to opt out\.$/,
  );
});

test('keys that Twilio refuses are not kept, and a kept token is never shown', async () => {
  const { call } = (await stockedHauler(server)).admin;
  await expect(call(smsApi.connect, { ...KEYS, authToken: 'wrong' })).rejects.toThrow('does not accept');
  await expect(call(smsApi.connect, { ...KEYS, sender: '555' })).rejects.toThrow('Twilio number');
  expect((await call(smsApi.status, {})).account).toBeNull();
  const sender = `MG${'a'.repeat(32)}`;
  await call(smsApi.connect, { ...KEYS, sender });
  expect((await call(smsApi.status, {})).account).toEqual({ accountSid: KEYS.accountSid, sender });
  await call(smsApi.test, { phone: FOREMAN });
  await server.runJobs();
  expect(twilio.messages).toMatchObject([{ MessagingServiceSid: sender }]);
});

test('STOP ends the texts and START brings them back, but only when Twilio signed it', async () => {
  const { call, setOff, optedOut } = await setUp();
  const { webhookUrl } = await call(smsApi.status, {});
  expect(await post(webhookUrl, { From: FOREMAN, Body: 'STOP' }, 'another token')).toBe(403);
  expect(await post(webhookUrl, { From: FOREMAN, Body: 'Stop by the gate' })).toBe(200);
  expect(await optedOut()).toBe(false);

  await post(webhookUrl, { From: FOREMAN, Body: 'Stop ' });
  await setOff();
  expect([await optedOut(), twilio.messages.length]).toEqual([true, 0]);
  await post(webhookUrl, { From: FOREMAN, Body: 'start' });
  await setOff();
  expect([await optedOut(), twilio.messages.length]).toEqual([false, 1]);
});

test("Twilio's refusal of an unsubscribed number counts as an opt-out", async () => {
  const { setOff, optedOut, latest } = await setUp();
  twilio.blocked.add(FOREMAN);
  await setOff();
  expect(await optedOut()).toBe(true);
  expect(await latest()).toMatchObject({ status: 'failed', error: expect.stringContaining('STOP') });
});

test('a throttled text is tried again, but one whose answer was lost is not', async () => {
  const { setOff, latest } = await setUp();
  twilio.faults.push('throttle');
  await setOff();
  await server.runJobs();
  expect([(await latest()).status, twilio.messages.length]).toEqual(['sent', 1]);

  server.setTime(at('09:01'));
  twilio.faults.push('loseAnswer');
  await setOff();
  await server.runJobs();
  expect([(await latest()).error, twilio.messages.length]).toEqual([
    expect.stringContaining('may or may not'),
    2,
  ]);
});

test('"on the way" is dropped once it is half an hour old', async () => {
  const { setOff, latest } = await setUp();
  twilio.faults.push(...Array(7).fill('throttle'));
  await setOff();
  twilio.faults.splice(0);
  server.setTime(at('09:31'));
  await server.runJobs();
  expect([(await latest()).status, twilio.messages.length]).toEqual(['failed', 0]);
});

test('a late report never undoes "delivered"', async () => {
  const { setOff, latest } = await setUp();
  await setOff();
  for (const MessageStatus of ['delivered', 'sent', 'undelivered'])
    expect(await post(twilio.messages[0]!.StatusCallback!, { MessageStatus })).toBe(200);
  expect((await latest()).status).toBe('delivered');
});

test.each([
  ['1 (217) 555-0142', 'US', FOREMAN],
  ['07400 123456', 'GB', '+447400123456'],
  ['+44 7400 123456', 'US', null],
  ['217-555-0142 x12', 'US', null],
  ['555-0142', 'US', null],
  ['217-555-0142', 'ZZ', null],
])('%s in %s is texted as %s', (typed, country, number) => expect(smsNumberOf(typed, country)).toBe(number));
