import Fastify from 'fastify';
import type { Fetch } from '../providers/provider';

export interface VehicleFix {
  id: string;
  name: string;
  lat: number;
  lon: number;
  speedKph: number;
  time: string;
}

export const PROVIDER_KEY = 'a-key-for-tests';
const MPH = 1.609344;

/** Stands in for Samsara, Motive and Geotab on loopback, from their documented requests, replies and errors. */
export async function startFleetProviders() {
  const world = {
    fixes: [] as VehicleFix[],
    /** Every address that the server meant to call. */
    called: [] as URL[],
    throttled: false,
    geotabPath: 'my42.geotab.com',
    geotabSession: 'first',
  };
  const app = Fastify({ forceCloseConnections: true });

  app.get<{ Querystring: { after?: string } }>('/fleet/vehicles/stats/feed', (request, reply) => {
    if (request.headers.authorization !== `Bearer ${PROVIDER_KEY}`)
      return reply.code(401).send({ message: 'invalid token' });
    if (world.throttled)
      return reply.code(429).header('retry-after', '90.5').send({ message: 'Exceeded rate limit.' });
    const from = Number(request.query.after ?? 0);
    if (Number.isNaN(from)) return reply.code(400).send({ message: 'invalid pagination cursor' });
    const page = world.fixes.slice(from, from + 2);
    return {
      data: page.map(({ id, name, time, lat, lon, speedKph }) => ({
        id,
        name,
        gps: [
          { time, latitude: lat, longitude: lon, headingDegrees: 270, speedMilesPerHour: speedKph / MPH },
        ],
      })),
      pagination: {
        endCursor: page.length > 0 ? String(from + page.length) : '',
        hasNextPage: from + 2 < world.fixes.length,
      },
    };
  });

  app.get<{ Params: { version: string }; Querystring: { per_page: string; page_no: string } }>(
    '/:version/vehicle_locations',
    (request, reply) => {
      if (request.headers['x-api-key'] !== PROVIDER_KEY)
        return reply.code(401).send({ error_message: 'invalid API key' });
      const [perPage, page] = [Number(request.query.per_page), Number(request.query.page_no)];
      const hasGateway = request.params.version === 'v3';
      const latest = [...new Map(world.fixes.map((fix) => [fix.id, fix])).values()].filter(
        ({ name }) => name.startsWith('Old') !== hasGateway,
      );
      return {
        vehicles: latest
          .slice((page - 1) * perPage, page * perPage)
          .map(({ id, name, time, lat, lon, speedKph }) => ({
            vehicle: {
              id: Number(id),
              number: name,
              current_location: {
                lat,
                lon,
                bearing: null,
                located_at: time,
                ...(hasGateway ? { kph: speedKph } : { speed: speedKph / MPH }),
              },
            },
          })),
        pagination: { per_page: perPage, page_no: page, total: latest.length },
      };
    },
  );

  interface GeotabParams {
    database?: string;
    userName?: string;
    password?: string;
    fromVersion?: string;
    credentials?: { sessionId: string };
  }
  app.post<{ Body: { method: string; params: GeotabParams } }>('/apiv1', ({ body: { method, params } }) => {
    const known =
      method === 'Authenticate'
        ? params.password === PROVIDER_KEY
        : params.credentials?.sessionId === world.geotabSession;
    if (!known)
      return {
        error: {
          code: -32000,
          message: 'Incorrect login credentials',
          data: { type: 'InvalidUserException' },
        },
      };
    if (method === 'Authenticate') {
      const credentials = {
        database: params.database,
        userName: params.userName,
        sessionId: world.geotabSession,
      };
      return { result: { credentials, path: world.geotabPath } };
    }
    if (method === 'Get') return { result: world.fixes.map(({ id, name }) => ({ id, name })) };
    const data = world.fixes
      .slice(Number.parseInt(params.fromVersion ?? '0', 16))
      .map(({ id, time, lat, lon, speedKph }) => ({
        device: { id },
        dateTime: time,
        latitude: lat,
        longitude: lon,
        speed: speedKph,
      }));
    return { result: { data, toVersion: world.fixes.length.toString(16).padStart(16, '0') } };
  });

  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const toStandIn: Fetch = (address, init) => {
    const url = new URL(address);
    world.called.push(url);
    return fetch(origin + url.pathname + url.search, init);
  };
  return { world, fetch: toStandIn, stop: () => app.close() };
}
