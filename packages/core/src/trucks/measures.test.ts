import fc from 'fast-check';
import { fromFeetAndInches, fromPounds, toFeetAndInches, toPounds } from './measures';

test('13 ft 6 in is 4.11 m, and 60,000 lb is 27,216 kg', () => {
  expect([fromFeetAndInches(13, 6), fromPounds(60_000)]).toEqual([4.11, 27_216]);
});

test('a height and weight read back as they were typed', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 19 }),
      fc.nat(11),
      fc.integer({ min: 250, max: 17_000 }),
      (feet, inches, tens) => {
        expect(toFeetAndInches(fromFeetAndInches(feet, inches))).toEqual({ feet, inches });
        expect(toPounds(fromPounds(tens * 10))).toBe(tens * 10);
      },
    ),
    { seed: 1 },
  );
});
