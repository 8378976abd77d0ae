import { z } from 'zod';
import { WeightUnit } from '../tickets/weight';

/** What a file may leave open, for a person to say. */
export const Choices = z
  .object({
    dateOrder: z.enum(['monthFirst', 'dayFirst']),
    decimalMark: z.enum(['point', 'comma']),
    weightUnit: WeightUnit,
    jobBalances: z.enum(['included', 'separate']),
    pastRent: z.enum(['billed', 'owed']),
  })
  .partial();
export type Choices = z.infer<typeof Choices>;

export const Choice = Choices.keyof();
export type Choice = z.infer<typeof Choice>;

export const QUESTIONS: {
  [Name in Choice]: { question: string; answers: Record<NonNullable<Choices[Name]>, string> };
} = {
  dateOrder: {
    question: 'Which comes first in its dates?',
    answers: { monthFirst: 'Month first', dayFirst: 'Day first' },
  },
  decimalMark: {
    question: 'How does it write numbers?',
    answers: { point: '1,234.50', comma: '1.234,50' },
  },
  weightUnit: {
    question: 'What unit are its weights in?',
    answers: { lb: 'Pounds', shortTon: 'Tons', kg: 'Kilograms', tonne: 'Tonnes' },
  },
  jobBalances: {
    question: "Does a customer's balance already include their jobs?",
    answers: { included: 'Yes, it does', separate: 'No, add them' },
  },
  pastRent: {
    question: 'Have you billed the rent up to today?',
    answers: { billed: 'Already billed', owed: 'Still to bill' },
  },
};
