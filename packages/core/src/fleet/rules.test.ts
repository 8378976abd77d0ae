import fc from 'fast-check';
import { dwell } from './arrival';
import { filterReport } from './filter';
import type { SourcedFix } from './fix';
import { follow } from './follow';
import { haltsIn } from './halts';
import { isStale, staleFrom } from './staleness';

const at = (time: string) => Date.parse(`2027-03-10T${time}Z`);
const NOW = at('10:30:00');
const SITE = { lat: 39.8, lon: -89.64 };
const north = (meters: number) => ({ lat: SITE.lat + meters / 111_320, lon: SITE.lon });
const fix = (time: string, meters = 0, more: Partial<SourcedFix> = {}): SourcedFix => ({
  ...north(meters),
  speedKph: 40,
  heading: 0,
  at: at(time),
  origin: 'phone',
  ...more,
});

describe('the filter', () => {
  test.each([
    ['noFix', { lat: null }],
    ['noFix', { valid: false }],
    ['noFix', { lat: 0, lon: 0 }],
    ['offTheEarth', { lat: 91 }],
    ['offTheEarth', { lon: NaN }],
    ['inaccurate', { accuracyMeters: 1500 }],
    ['future', { at: Date.parse('2037-03-10T10:00:00Z') }],
    ['tooOld', { at: Date.parse('2026-03-10T10:00:00Z') }],
    ['unreadable', { at: NaN }],
  ])('names %s for %j', (reason, fault) => {
    expect(filterReport({ ...SITE, at: NOW, ...fault }, NOW)).toBe(reason);
  });

  test('keeps a position whose speed and heading are unknown', () => {
    const kept = filterReport({ ...SITE, at: NOW, speedKph: 65_535, heading: -1 }, NOW);
    expect(kept).toEqual({ ...SITE, at: NOW, speedKph: null, heading: null });
  });
});

describe('the marker', () => {
  test('stays at the newest fix when older ones come late', () => {
    expect(follow(fix('10:20:00'), [fix('10:05:00'), fix('10:06:00'), fix('10:20:00')])).toEqual([]);
  });

  test('ends at the newest fix, in whatever order and batches they come', () => {
    const batches = fc.array(fc.array(fc.nat(3600), { minLength: 1 }), { minLength: 1 });
    fc.assert(
      fc.property(batches, (all) => {
        let latest: SourcedFix | null = null;
        for (const seconds of all) {
          const fixes = seconds.map((second) => fix('09:00:00', second, { at: second * 1000 }));
          latest = follow(latest, fixes).at(-1)?.fix ?? latest;
        }
        expect(latest?.at).toBe(Math.max(...all.flat()) * 1000);
      }),
      { seed: 5 },
    );
  });

  test('follows the tracker while a phone reports too, and the phone once the tracker falls silent', () => {
    const tracker = { origin: 'tracker' };
    const fixes = [
      fix('10:00:00'),
      fix('10:00:05', 0, tracker),
      fix('10:00:10'),
      fix('10:00:35', 0, tracker),
      fix('10:01:00'),
      fix('10:02:40'),
    ];
    expect(follow(null, fixes).map((step) => step.fix.origin)).toEqual([
      'phone',
      'tracker',
      'tracker',
      'phone',
    ]);
  });

  test('does not follow a phone that walks away from a parked truck', () => {
    const parked = fix('10:00:00', 0, { origin: 'tracker', speedKph: 0 });
    expect(follow(parked, [fix('10:05:00', 300)])).toEqual([]);
  });

  test('counts the distance driven, but neither wander nor leaps', () => {
    const fixes = [
      fix('10:00:00'),
      fix('10:01:00', 600),
      fix('10:02:00', 610, { speedKph: 0 }),
      fix('10:02:01', 90_000),
    ];
    expect(follow(null, fixes).map((step) => Math.round(step.meters / 10) * 10)).toEqual([0, 600, 0, 0]);
  });

  test('points the way that it moved where the source gives no heading', () => {
    expect(follow(fix('10:00:00'), [fix('10:01:00', -500, { heading: null })])[0]?.fix.heading).toBe(180);
  });
});

describe('arrival', () => {
  const stop = { ...SITE, startedAt: at('10:00:00') };

  test('passing within 100 m for 20 s is no arrival, and starts the wait again', () => {
    const fixes = [fix('10:01:00', 90), fix('10:01:20', 20), fix('10:01:40', 150), fix('10:02:10', 50)];
    expect(dwell(stop, null, fixes)).toEqual({ nearSince: at('10:02:10'), arrivedAt: null });
  });

  test('60 s within 100 m is an arrival, dated when the truck got there', () => {
    expect(dwell(stop, at('10:01:00'), [fix('10:01:59', 95)]).arrivedAt).toBeNull();
    expect(dwell(stop, at('10:01:00'), [fix('10:02:00', 95)]).arrivedAt).toBe(at('10:01:00'));
  });

  test('a wait from before the stop was started does not count', () => {
    expect(dwell(stop, at('09:50:00'), [fix('09:58:00'), fix('10:00:10')]).arrivedAt).toBeNull();
  });
});

test('a truck last placed at 09:00 is stale from 09:10', () => {
  expect(staleFrom('2027-03-10T09:00:00Z').getTime()).toBe(at('09:10:00'));
  expect(isStale('2027-03-10T09:00:00Z', new Date(at('09:09:59')))).toBe(false);
  expect(isStale('2027-03-10T09:00:00Z', new Date(at('09:10:00')))).toBe(true);
});

test('a replay marks where the truck stood for minutes, and not where it waited at a light', () => {
  const way = {
    '09:00': 0,
    '09:01': 600,
    '09:03': 605,
    '09:05': 2000,
    '09:11': 2030,
    '09:17': 1990,
    '09:18': 2500,
  };
  const trail = Object.entries(way).map(([time, meters]) => ({
    lat: 39.8 + meters / 111_320,
    lon: -89.64,
    speedKph: null,
    heading: null,
    recordedAt: `2027-03-01T${time}:00Z`,
  }));
  expect(haltsIn(trail)).toEqual([{ ...trail[3], seconds: 12 * 60 }]);
});
