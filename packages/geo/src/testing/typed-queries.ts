// Addresses as people type them, made from an extract's own tags and sharing no code with the geocoder.
import type { Suggestion } from '../geocoder/geocoder';
import { type LonLat, metersBetween } from '../geometry';
import type { OsmElement } from '../osm/elements';
import { seededRandom } from '../seeded-random';

const SHORT = {
  Road: 'Rd',
  Avenue: 'Ave',
  Street: 'St',
  Drive: 'Dr',
  Court: 'Ct',
  Lane: 'Ln',
  Circle: 'Cir',
  Boulevard: 'Blvd',
  Place: 'Pl',
  Terrace: 'Ter',
  North: 'N',
  South: 'S',
  East: 'E',
  West: 'W',
  Strasse: 'Str.',
  Via: 'V.',
  Viale: 'V.le',
  Piazza: 'P.za',
  Corso: 'C.so',
};

export function typedQueries(elements: OsmElement[], count: number, seed: number) {
  const random = seededRandom(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  const points = new Map(
    elements.flatMap((one) => (one.type === 'node' ? [[one.id, [one.lon, one.lat] as LonLat]] : [])),
  );
  const addresses = elements.flatMap((one) => {
    const { 'addr:housenumber': number, 'addr:street': street, 'addr:city': town } = one.tags ?? {};
    const point = one.type !== 'relation' && points.get(one.type === 'way' ? one.refs[0] : one.id);
    return point && street && /^\d+[a-z]?$/i.test(number ?? '') ? [{ number, street, town, point }] : [];
  });

  function withTypo(street: string): string {
    const word = street.split(/[\s-]/).toSorted((a, b) => b.length - a.length)[0];
    const at = 1 + below(word.length - 2);
    const [head, letter] = [word.slice(0, at), 'etaoinsrl'[below(9)]];
    const slips = [
      word.slice(at + 1),
      letter + word.slice(at),
      letter + word.slice(at + 1),
      word[at + 1] + word[at] + word.slice(at + 2),
    ];
    return street.replace(word, head + slips[below(4)]);
  }

  const spellings = {
    full: (street: string) => street,
    abbreviated: (street: string) =>
      street.replace(/\p{L}+/gu, (word) => SHORT[word] ?? word.replace(/strasse$/, 'str.')),
    prefix: (street: string) => street.slice(0, Math.max(5, Math.ceil(street.length * 0.7))).trim(),
    typo: withTypo,
  };

  return Object.entries(spellings).flatMap(([kind, spell]) =>
    Array.from({ length: count }, () => {
      const { number, street, town } = addresses[below(addresses.length)];
      const namesTown = Boolean(town) && kind !== 'prefix' && random() < 0.5;
      const typed =
        kind === 'prefix' || random() < 0.5 ? `${number} ${spell(street)}` : `${spell(street)} ${number}`;
      return {
        kind,
        text: namesTown ? `${typed}, ${town}` : typed,
        // Without its town, the same number on a street of the same name is as good an answer.
        isRight: (first?: Suggestion) =>
          first?.precision === 'address' &&
          first.label
            .toLowerCase()
            .split(/[\s,]+/)
            .includes(number.toLowerCase()) &&
          addresses.some(
            (other) =>
              other.number === number &&
              other.street === street &&
              (!namesTown || other.town === town) &&
              metersBetween(other.point, first.center) < 150,
          ),
      };
    }),
  );
}

/** The percentage answered rightly at the first try, for each kind of query. */
export function firstHitRates(queries: ReturnType<typeof typedQueries>, answers: Suggestion[][]) {
  const kinds = [...new Set(queries.map(({ kind }) => kind))];
  const right = queries.filter(({ isRight }, at) => isRight(answers[at][0]));
  return Object.fromEntries(
    kinds.map((kind) => [
      kind,
      (100 * kinds.length * right.filter((one) => one.kind === kind).length) / queries.length,
    ]),
  );
}
