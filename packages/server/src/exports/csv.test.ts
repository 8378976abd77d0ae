import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { type CsvCell, toCsv } from './csv';

const readBack = (row: CsvCell[]): string[] => parse(toCsv([row]), { bom: true })[0]!;

test('text that a spreadsheet would run as a formula stays text', () => {
  expect(readBack(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '<b>x</b>'])).toEqual([
    "'=1+1",
    "'+1",
    "'-1+1",
    "'@SUM(A1)",
    "'\t=1",
    '<b>x</b>',
  ]);
});

test('negative amounts stay numbers, and missing values are empty', () => {
  expect(readBack(['-50.00', -3, null, undefined, true])).toEqual(['-50.00', '-3', '', '', 'Yes']);
});

test('any text stays in its own cell', () => {
  const unit = fc.constantFrom('a', 'ñ', ',', ';', '"', '\n', '\r', ' ', '=');
  fc.assert(
    fc.property(fc.array(fc.string({ unit }), { minLength: 2 }), (cells) => {
      expect(readBack(cells).map((cell) => cell.replace(/^'/, ''))).toEqual(cells);
    }),
    { seed: 1 },
  );
});
