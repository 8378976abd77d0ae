import { codeRange } from './codes';

test.each([
  ['R-008', 'R-010', ['R-008', 'R-009', 'R-010']],
  ['20-9', '11', ['20-9', '20-10', '20-11']],
  ['BIG BLUE', '', ['BIG BLUE']],
])('%s to %s keeps its prefix and zeros', (first, last, codes) => {
  expect(codeRange(first, last)).toEqual({ codes });
});

test.each([
  ['20', '10', 'lower'],
  ['A1', 'B3', 'same letters'],
  ['A', 'C', 'end in a number'],
  ['1', '999999999999', 'up to 1000'],
])('%s to %s is refused with its reason', (first, last, reason) => {
  expect(codeRange(first, last).problem).toContain(reason);
});
