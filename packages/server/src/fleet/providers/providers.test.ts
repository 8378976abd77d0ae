import { PROVIDER_KEY, startFleetProviders } from '../testing/fleet-providers';
import { pollGeotab } from './geotab';
import { pollMotive } from './motive';
import { pollSamsara } from './samsara';

const NOW = new Date('2026-01-15T15:01:00Z');
const vehicle = (id: number, name = `Truck ${id}`) => ({
  id: String(id),
  name,
  lat: 39.8,
  lon: -89.64,
  speedKph: 48,
  time: '2026-01-15T15:00:00Z',
});
const message = (id: number) => ({
  deviceId: String(id),
  lat: 39.8,
  lon: -89.64,
  speedKph: expect.closeTo(48),
  at: Date.parse('2026-01-15T15:00:00Z'),
});

let providers: Awaited<ReturnType<typeof startFleetProviders>>;
beforeEach(async () => {
  providers = await startFleetProviders();
  providers.world.fixes.push(vehicle(1), vehicle(2), vehicle(3));
});
afterEach(() => providers.stop());

describe('Samsara', () => {
  const poll = (cursor?: string, apiKey = PROVIDER_KEY) =>
    pollSamsara(providers.fetch, { apiKey, region: 'eu' }, cursor ? { cursor } : null, NOW);

  test('pages through its feed, and keeps its place when a page is empty', async () => {
    expect(await poll()).toMatchObject({
      messages: [message(1), message(2)],
      state: { cursor: '2' },
      more: true,
    });
    expect(await poll('2')).toMatchObject({ messages: [message(3)], state: { cursor: '3' }, more: false });
    expect(await poll('3')).toEqual({ messages: [], state: { cursor: '3' }, more: false });
    expect(providers.world.called[0]?.origin).toBe('https://api.eu.samsara.com');
  });

  test('starts again when its cursor has expired', async () => {
    expect((await poll('expired')).messages).toHaveLength(2);
  });

  test('says that the key was refused, or how long to wait', async () => {
    await expect(poll(undefined, 'wrong')).rejects.toThrow('Samsara refused the key');
    providers.world.throttled = true;
    await expect(poll()).rejects.toMatchObject({ details: { retryAfterSeconds: 90.5 } });
  });
});

test('Motive gives every page of its gateways, then its older units in mph', async () => {
  for (let id = 4; id <= 101; id++) providers.world.fixes.push(vehicle(id));
  providers.world.fixes.push(vehicle(200, 'Old Mack'));
  const first = await pollMotive(providers.fetch, { apiKey: PROVIDER_KEY }, null, NOW);
  const second = await pollMotive(providers.fetch, { apiKey: PROVIDER_KEY }, first.state, NOW);
  const third = await pollMotive(providers.fetch, { apiKey: PROVIDER_KEY }, second.state, NOW);
  expect(first.messages).toHaveLength(100);
  expect(second).toMatchObject({ messages: [message(101)], more: true });
  expect(third).toMatchObject({ messages: [message(200)], more: false, state: { version: 3, page: 1 } });
});

describe('Geotab', () => {
  const login = { database: 'haul', userName: 'api@example.com', password: PROVIDER_KEY };

  test('reads on from its version at the server it named, signing in again when the session ends', async () => {
    const first = await pollGeotab(providers.fetch, login, null, NOW);
    expect(first.messages).toMatchObject([{ ...message(1), deviceName: 'Truck 1' }, message(2), message(3)]);
    expect(providers.world.called.at(-1)?.host).toBe('my42.geotab.com');
    providers.world.fixes.push(vehicle(4));
    providers.world.geotabSession = 'second';
    expect((await pollGeotab(providers.fetch, login, first.state, NOW)).messages).toMatchObject([message(4)]);
  });

  test('reports a wrong password, which comes with HTTP 200', async () => {
    await expect(pollGeotab(providers.fetch, { ...login, password: 'wrong' }, null, NOW)).rejects.toThrow(
      'Geotab refused',
    );
  });

  test.each([
    'geotab.com.example',
    'my.geotab.com@other.example',
    'other.example/.geotab.com',
    'notgeotab.com',
  ])('never follows a redirect to %s', async (path) => {
    providers.world.geotabPath = path;
    await expect(pollGeotab(providers.fetch, login, null, NOW)).rejects.toThrow('not one of its own');
    expect(providers.world.called.map(({ host }) => host)).toEqual(['my.geotab.com']);
  });
});
