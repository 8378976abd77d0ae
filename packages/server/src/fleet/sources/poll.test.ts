// These never run the queue, whose polls would call the real providers. Each poll is made here, against the stand-in.
import { alertsApi } from '@haulyard/core/alerts/api';
import { sourcesApi } from '@haulyard/core/fleet/sources-api';
import { stockedHauler } from '../../testing/hauler';
import { serverForFile } from '../../testing/server';
import { at } from '../testing/drive';
import { PROVIDER_KEY, startFleetProviders } from '../testing/fleet-providers';
import { connectSource, markerOf } from '../testing/sources';
import { pollOnce, resumePolls } from './poll';

const server = serverForFile();
let providers: Awaited<ReturnType<typeof startFleetProviders>>;
beforeEach(async () => void (providers = await startFleetProviders()));
afterEach(() => providers.stop());

const fix = (time: string, lat: number) => ({
  id: '23',
  name: 'Mack 4',
  lat,
  lon: -89.64,
  speedKph: 48,
  time: at(time),
});

async function connected(settings: Parameters<typeof connectSource>[1]) {
  const hauler = await stockedHauler(server);
  const source = await connectSource(hauler, settings);
  return {
    hauler,
    source,
    poll: () => pollOnce(server.services, hauler.companyId, source.id, providers.fetch),
  };
}

test.each([
  { kind: 'samsara', apiKey: PROVIDER_KEY },
  { kind: 'motive', apiKey: PROVIDER_KEY },
  { kind: 'geotab', database: 'haul', userName: 'api@example.com', password: PROVIDER_KEY },
] as const)("$kind's vehicles are offered by name, and move their trucks once linked", async (settings) => {
  const { hauler, source, poll } = await connected(settings);
  providers.world.fixes.push(fix('08:59', 39.8));
  await poll();
  expect(await hauler.admin.call(sourcesApi.devices, {})).toMatchObject([{ deviceId: '23', name: 'Mack 4' }]);

  await source.link('23', hauler.truck.id);
  providers.world.fixes.push(fix('09:00', 39.805));
  await poll();
  await poll();
  expect(await markerOf(hauler)).toMatchObject({ lat: 39.805, speedKph: 48 });
  expect(await source.shown()).toMatchObject({ accepted: 1, error: null });
  const stored = await server.services.allCompanies.selectFrom('sources').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(PROVIDER_KEY);
});

test('a refused key is shown and alerted once, until a good one replaces it', async () => {
  const { hauler, source, poll } = await connected({ kind: 'samsara', apiKey: 'wrong' });
  const alerts = async () => (await hauler.admin.call(alertsApi.list, {})).items;
  await poll();
  await poll();
  expect((await source.shown()).error).toContain('Samsara refused the key');
  expect(await alerts()).toMatchObject([{ kind: 'gpsRefused' }]);

  await hauler.admin.call(sourcesApi.replaceKey, {
    id: source.id,
    credentials: { kind: 'samsara', apiKey: PROVIDER_KEY },
  });
  await poll();
  expect((await source.shown()).error).toBeNull();
  expect(await alerts()).toEqual([]);
});

test('the next poll waits as long as the provider asks, and one that was lost is booked again', async () => {
  const { source, poll } = await connected({ kind: 'samsara', apiKey: PROVIDER_KEY });
  const { pool } = server.services;
  const booked = async () =>
    (await pool.query('select run_at from graphile_worker.jobs where key like $1', [`%${source.id}`])).rows;
  providers.world.throttled = true;
  const before = Date.now();
  await poll();
  expect(Date.parse((await booked())[0].run_at)).toBeGreaterThanOrEqual(before + 90_500);

  await pool.query(
    "delete from graphile_worker._private_jobs; update sources set next_poll_at = now() - interval '1 hour'",
  );
  await resumePolls.run(server.services);
  expect(await booked()).toHaveLength(1);
});
