import { fateOf, ruleFor } from './diversion';
import { periodBefore, PRESETS, split } from './range';
import { changeOf } from './units';

const days = ({ from, to }) => `${from} ${to}`;

test('presets cross the turn of the year', () => {
  const on = (preset) => days(PRESETS[preset].on('2028-02-29'));
  expect(on('quarter')).toBe('2028-01-01 2028-02-29');
  expect(on('lastQuarter')).toBe('2027-10-01 2027-12-31');
  expect(on('lastYear')).toBe('2027-01-01 2027-12-31');
  expect(on('12months')).toBe('2027-03-01 2028-02-29');
});

test.each([
  ['2027-03-01', '2027-03-10', '2027-02-19 2027-02-28'],
  ['2027-02-01', '2027-02-28', '2027-01-01 2027-01-31'],
  ['2026-02-01', '2027-01-07', '2025-02-01 2026-01-07'],
  ['2027-03-01', '2027-05-30', '2026-12-01 2027-02-28'],
])('%s to %s is compared with %s', (from, to, before) => {
  expect(days(periodBefore({ from, to }))).toBe(before);
});

test("a range's first and last months are cut to it", () => {
  expect(split({ from: '2027-01-31', to: '2027-03-02' }, 'month').map(days)).toEqual([
    '2027-01-31 2027-01-31',
    '2027-02-01 2027-02-28',
    '2027-03-01 2027-03-02',
  ]);
});

test('a smaller loss is a rise, a rate moves in points, and nothing is compared with zero', () => {
  expect([changeOf(-50, -100, 'money'), changeOf(40, 50.5, 'percent'), changeOf(5, 0, 'count')]).toEqual([
    50,
    -10.5,
    null,
  ]);
});

test.each([
  ['Topsoil', 'leftOut', null],
  ['Land clearing debris', 'leftOut', null],
  ['C&D', 'mixed', null],
  ['Mixed metals', 'single', '-4.18'],
  ['Metal roofing', 'single', null],
])('%s is at first taken for %s, with the factor %s', (material, stream, recycled) => {
  expect(ruleFor(material)).toMatchObject({ stream, recycled });
});

test('a mixed load is not diverted merely by going to a recycler', () => {
  const mixed = { stream: 'mixed', isDiversionMaterial: true };
  expect(fateOf(mixed, { kind: 'recycler', diversionPct: null, coverPct: null }).share).toBe('0');
  expect(fateOf(mixed, { kind: 'recycler', diversionPct: '72.5', coverPct: null }).share).toBe('0.725');
});
