import { type Remark, type Report, Verdict, VERDICT_NAMES } from '@haulyard/core/imports/report';
import { toCsv } from '../exports/csv';
import type { ImportResult } from './import-file';

const SHOWN = 100;

export function inFileOrder(remarks: Remark[]): Remark[] {
  return remarks.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0));
}

const firstOf = <Item>(items: Item[]): { count: number; first: Item[] } => ({
  count: items.length,
  first: items.slice(0, SHOWN),
});

/** For the screen: every count, and the first of each list. */
export function reportOf({ table, sheet, lines, totals }: ImportResult): Report {
  const used = new Set([...sheet.columns.keys()].flatMap((field) => sheet.span(field)));
  return {
    sheets: table.sheets,
    sheet: table.sheet,
    headings: sheet.headings.map((heading, at) => ({
      heading,
      example: sheet.examples[at]!,
      used: used.has(at),
    })),
    columns: [...sheet.columns].map(([field, column]) => ({ field, column })),
    questions: [...sheet.questions.values()],
    problems: firstOf(inFileOrder(sheet.problems)),
    notes: firstOf(inFileOrder(sheet.notes)),
    totals,
    groups: Verdict.options
      .map((verdict) => ({ verdict, ...firstOf(lines.filter((line) => line.verdict === verdict)) }))
      .filter(({ count }) => count > 0),
  };
}

export function fullReportOf({ sheet, lines }: ImportResult): string {
  const remarks = Object.entries({ Problem: sheet.problems, Note: sheet.notes });
  return toCsv([
    ['Row', 'Result', 'Record or column', 'Details', 'Figure'],
    ...remarks.flatMap(([kind, all]) =>
      inFileOrder(all).map(({ row, column, message }) => [row, kind, column, message, '']),
    ),
    ...lines.map(({ row, verdict, title, detail, figure }) => [
      row,
      VERDICT_NAMES[verdict],
      title,
      detail,
      figure,
    ]),
  ]);
}
