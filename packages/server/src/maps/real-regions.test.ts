import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { elementsOf, extractPath, EXTRACTS, hasExtracts } from '@haulyard/geo/testing/extracts';
import { firstHitRates, typedQueries } from '@haulyard/geo/testing/typed-queries';
import { parse } from 'csv-parse/sync';
import { haulyard } from '../testing/command';
import { openMaps } from './maps';

async function added(name) {
  const variables = { HAULYARD_DATA: join(process.env.TEST_FOLDER, name) };
  expect(await haulyard(['region', 'add', extractPath(`${name}.osm.pbf`)], variables)).toMatchObject({
    status: 0,
  });
  return { variables, maps: openMaps(variables.HAULYARD_DATA) };
}

const near = ([lon, lat], node) => Math.abs(lon - node.lon) < 2e-6 && Math.abs(lat - node.lat) < 2e-6;

/** Each road too low or weak for a roll-off truck, with a point on an ordinary road beyond each of its ends. */
function limitedCrossings(elements) {
  const nodes = new Map(elements.filter(({ type }) => type === 'node').map((node) => [node.id, node]));
  const roads = elements.filter(
    ({ refs, tags }) => tags?.highway && refs?.length > 2 && refs.every((id) => nodes.has(id)),
  );
  const isLimited = ({ tags }) => tags.maxheight < 4.1 || tags.maxweight < 27;
  const ordinary = roads.filter(
    (road) => !isLimited(road) && /residential|unclassified|ary$/.test(road.tags.highway),
  );
  const beyond = (end) =>
    nodes.get(
      ordinary
        .find(({ refs }) => refs.includes(end))
        ?.refs.slice(1, -1)
        .find((id) => id !== end),
    );
  return roads
    .filter(isLimited)
    .map(({ id, refs }) => ({
      id,
      from: beyond(refs[0]),
      to: beyond(refs.at(-1)),
      along: refs.map((ref) => nodes.get(ref)),
    }))
    .filter(({ from, to }) => from && to);
}

(hasExtracts ? describe : describe.skip)('on real extracts (skipped where they are absent)', () => {
  test.each(EXTRACTS)(
    '%s: the right address comes first, and trucks keep to limits',
    async (name) => {
      const [{ variables, maps }, elements] = await Promise.all([
        added(name),
        elementsOf(extractPath(`${name}.osm.pbf`)),
      ]);
      const queries = typedQueries(elements, 200, 1);
      const { stdout } = await haulyard(['geocode', ...queries.map(({ text }) => text)], variables);
      const rates = firstHitRates(
        queries,
        stdout
          .trim()
          .split('\n')
          .map((line) => JSON.parse(line).results),
      );
      expect(Math.min(rates.full, rates.abbreviated)).toBeGreaterThanOrEqual(97);
      expect(Math.min(rates.prefix, rates.typo)).toBeGreaterThanOrEqual(95);

      const crossings = limitedCrossings(elements).slice(0, 40);
      const drivenBy = async (vehicle) => {
        const routes = await Promise.all(crossings.map(({ from, to }) => maps.route(from, to, vehicle)));
        return crossings
          .filter(({ along }, at) =>
            along.every((node) => routes[at].line.some((point) => near(point, node))),
          )
          .map(({ id }) => id);
      };
      expect(await drivenBy(undefined)).toEqual([]);
      if (crossings.length > 0) expect(await drivenBy({ heightMeters: 1.8, weightKg: 2000 })).not.toEqual([]);
    },
    180_000,
  );

  test('routes on an unsorted file agree with reference truck routes', async () => {
    const { maps } = await added('us-md-pikesville-unsorted');
    const pairs = parse(readFileSync(extractPath('us-md-pikesville-routes.csv')), {
      columns: true,
      cast: true,
    });
    let agreeing = 0;
    for (const pair of pairs) {
      const trip = await maps.route(
        { lon: pair.from_lon, lat: pair.from_lat },
        { lon: pair.to_lon, lat: pair.to_lat },
      );
      expect(trip.source).toBe('road');
      if (Math.abs(trip.meters / pair.truck_m - 1) < 0.05) agreeing++;
    }
    // The others take another road of about the same time.
    expect(agreeing / pairs.length).toBeGreaterThan(0.9);
  });
});
