import Big from 'big.js';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { parseDate } from './dates';
import { matchTickets } from './match-tickets';
import { parseNumber } from './numbers';

const SEEDED = { seed: 8, numRuns: 300 };

test.each([
  ['monthFirst', ['M/d/yyyy', 'MM-dd-yy', 'M/d/yyyy h:mm a', 'd-MMM-yy', 'cccc, MMMM d, yyyy', 'yyyyMMdd']],
  [
    'dayFirst',
    ['d/M/yyyy', 'dd.MM.yy', 'dd.MM.yyyy HH:mm', 'MMM d, yyyy', "yyyy-MM-dd'T'HH:mm:ssZZ", 'yyyy/M/d'],
  ],
] as const)('any day written %s is read back', (order, formats) => {
  fc.assert(
    fc.property(fc.nat(20_000 * 24), fc.constantFrom<string>(...formats), (hours, format) => {
      const moment = DateTime.utc(1995, 1, 1, { locale: 'en-US' }).plus({ hours });
      expect(parseDate(moment.toFormat(format), order)).toBe(moment.toISODate());
    }),
    SEEDED,
  );
});

test.each(['2/30/2026', '13/13/2026', 'March 2026', '3/14', '3/14/0226', 'soon'])('%s is no date', (text) => {
  expect([parseDate(text, 'monthFirst'), parseDate(text, 'dayFirst')]).toEqual([null, null]);
});

test.each([
  ['en-US', 'USD', 'point'],
  ['en-IN', 'INR', 'point'],
  ['de-CH', 'CHF', 'point'],
  ['de-DE', 'EUR', 'comma'],
  ['fr-CA', 'CAD', 'comma'],
] as const)(
  'any amount as %s writes it is read exactly, and never as another amount',
  (locale, currency, mark) => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom('standard', 'accounting'), (cents, currencySign) => {
        const text = (cents / 100)
          .toLocaleString(locale, { style: 'currency', currency, currencySign })
          .replace(/\s/g, ' ');
        expect(parseNumber(text, mark)).toBe(Big(cents).div(100).toFixed());
        expect(parseNumber(text, mark === 'point' ? 'comma' : 'point')).toBeNull();
      }),
      SEEDED,
    );
  },
);

test('no ticket is matched twice, and a list matches itself whole', () => {
  const ticket = fc.record({
    number: fc.nat(5).map(String),
    date: fc.constantFrom('2027-03-01', '2027-03-02'),
    net: fc.nat(3).map(String),
    unit: fc.constant('shortTon' as const),
  });
  fc.assert(
    fc.property(fc.array(ticket), fc.array(ticket), (theirs, ours) => {
      const pairs = matchTickets(theirs, ours);
      expect(new Set(pairs.values()).size).toBe(pairs.size);
      expect(matchTickets(theirs, theirs.toReversed()).size).toBe(theirs.length);
    }),
    SEEDED,
  );
});
