import fc from 'fast-check';
import { sum } from '../money/money';
import { creditTotals, totalsOf } from './totals';

const rate = fc.integer({ min: 1, max: 25_000 }).map((thousandths) => String(thousandths / 1000));

test('however an invoice is credited piece by piece, exactly its tax is given back, and never more', () => {
  const pieces = fc.array(fc.integer({ min: 1, max: 50_000 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(pieces, rate, rate, (amounts, state, city) => {
      const taxes = [
        { name: 'State', rate: state },
        { name: 'City', rate: city },
      ];
      const standing = [totalsOf([{ amount: sum(amounts), taxes }])];
      for (const amount of amounts) {
        standing.push(
          creditTotals(
            [{ amount: -amount, taxes }],
            standing.flatMap((one) => one.taxes),
          ),
        );
        expect(sum(standing.map(({ tax }) => tax))).toBeGreaterThanOrEqual(0);
      }
      expect(sum(standing.map(({ total }) => total))).toBe(0);
    }),
    { seed: 6, numRuns: 300 },
  );
});
