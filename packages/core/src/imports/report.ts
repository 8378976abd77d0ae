import { z } from 'zod';
import { Id } from '../contract/fields';
import { Choice } from './choices';

/** Something about a file, with its place as a spreadsheet would show it. */
export const Remark = z.object({
  row: z.int().nullable(),
  column: z.string().nullable(),
  message: z.string(),
});
export type Remark = z.infer<typeof Remark>;

/** The first place at which the file left a choice open. With no answer, nothing is imported. */
export const Question = Remark.extend({ choice: Choice, answer: z.string().nullable() });
export type Question = z.infer<typeof Question>;

/** In the order in which they are shown: what needs a person comes before what does not. */
export const VERDICT_NAMES = {
  new: 'New',
  updated: 'Updated',
  waiting: 'Needs a pin',
  unchanged: 'Already here',
  differs: 'Weight differs',
  missing: 'Not in Haulyard',
  unlisted: 'Not on their list',
  matched: 'Matches',
};
export const Verdict = z.enum(Object.keys(VERDICT_NAMES) as (keyof typeof VERDICT_NAMES)[]);
export type Verdict = z.infer<typeof Verdict>;

/** What becomes of one record. */
export const Line = z.object({
  row: z.int().nullable(),
  verdict: Verdict,
  title: z.string(),
  detail: z.string(),
  /** Its balance, price, date or weight, as the company writes it. */
  figure: z.string(),
  orderId: Id.optional(),
});
export type Line = z.infer<typeof Line>;

export const Total = z.object({ label: z.string(), value: z.string() });
export type Total = z.infer<typeof Total>;

export interface Outcome {
  lines: Line[];
  totals: Total[];
}

const Remarks = z.object({ count: z.int(), first: z.array(Remark) });

export const Report = z.object({
  sheets: z.array(z.string()),
  sheet: z.string(),
  headings: z.array(z.object({ heading: z.string(), example: z.string(), used: z.boolean() })),
  columns: z.array(z.object({ field: z.string(), column: z.int() })),
  questions: z.array(Question),
  /** Any one of these stops the import. */
  problems: Remarks,
  /** Worth a look, but no obstacle. */
  notes: Remarks,
  totals: z.array(Total),
  groups: z.array(z.object({ verdict: Verdict, count: z.int(), first: z.array(Line) })),
});
export type Report = z.infer<typeof Report>;

export function isClear({ problems, questions }: Pick<Report, 'problems' | 'questions'>): boolean {
  return problems.count === 0 && questions.every(({ answer }) => answer !== null);
}

/** How many records importing it would add or change. */
export function changesIn({ groups }: Report): number {
  return groups.reduce((total, { verdict, count }) => total + (verdict === 'unchanged' ? 0 : count), 0);
}

/** "Row 4, Open Balance". */
export function placeOf({ row, column }: Remark): string {
  return [row && `Row ${row}`, column].filter(Boolean).join(', ') || 'The file';
}
