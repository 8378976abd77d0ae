import Big from 'big.js';
import type { z } from 'zod';
import { Amount } from '../contract/fields';
import { toMinor } from '../money/money';
import { Choices } from './choices';
import { type Cell, squash } from './columns';
import { inWords, parseDate } from './dates';
import { parseNumber, splitUnit } from './numbers';
import type { Remark } from './report';
import type { Sheet } from './sheet';
import type { Vocabulary } from './words';

/** Nan and Na are names. */
const NOTHING = /^(#?[nN]\/[aA]|NA|na|[nN]ull|NULL|[nN]one|NONE|NaN|nan|[-–—?]+)$/;
/** A figure that a formula or a person failed to find, which is not the same as none. */
const UNKNOWN = /^(#n\/a|nan|\?+)$/i;

/** Values that are written in two styles, which some texts fit alike. */
interface Notation<Name extends 'dateOrder' | 'decimalMark'> {
  choice: Name;
  holds: 'date' | 'number';
  styles: NonNullable<Choices[Name]>[];
  parse(text: string, style: NonNullable<Choices[Name]>): string | null;
  spell(value: string): string;
}

const DATES: Notation<'dateOrder'> = {
  choice: 'dateOrder',
  holds: 'date',
  styles: Choices.shape.dateOrder.unwrap().options,
  parse: parseDate,
  spell: inWords,
};
const NUMBERS: Notation<'decimalMark'> = {
  choice: 'decimalMark',
  holds: 'number',
  styles: Choices.shape.decimalMark.unwrap().options,
  parse: (text, mark) => parseNumber(splitUnit(text).figure, mark),
  spell: String,
};

const quoted = (text: string): string => `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;

/** One row's cells by field. A reader gives null for an empty cell, and for one that it has reported. */
export class Row<Name extends string = string> {
  /** False once a cell has been refused, or waits for an answer. */
  sound = true;

  constructor(
    readonly sheet: Omit<Sheet, 'rows'>,
    readonly number: number,
    readonly cells: Cell[],
  ) {}

  remark(field: Name | null, message: string): Remark {
    const column = field && this.sheet.columns.get(field);
    return {
      row: this.number,
      column: typeof column === 'number' ? this.sheet.headings[column]! : null,
      message,
    };
  }

  refuse(field: Name | null, message: string): null {
    this.sound = false;
    this.sheet.problems.push(this.remark(field, message));
    return null;
  }

  note(field: Name | null, message: string): void {
    this.sheet.notes.push(this.remark(field, message));
  }

  /** Refuses the row for each of these cells that is empty. */
  require(...fields: Name[]): void {
    for (const field of fields) if (!this.text(field)) this.refuse(field, 'Fill this in.');
  }

  /** The lines of a cell, and of the columns that continue it. */
  lines(field: Name): string[] {
    return this.sheet
      .span(field)
      .flatMap((column) => String(this.cells[column] ?? '').split('\n'))
      .filter((line) => line && !NOTHING.test(line));
  }

  text(field: Name, schema?: z.ZodType<string>): string {
    const text = this.lines(field).join(' ');
    return text && schema ? (this.check(field, schema, text) ?? '') : text;
  }

  /** `value`, if the rule that the forms use accepts it. */
  check<Value>(field: Name, schema: z.ZodType<Value>, value: unknown): Value | null {
    const parsed = schema.safeParse(value);
    if (parsed.success) return parsed.data;
    return this.refuse(
      field,
      `${quoted(this.text(field))} can't be used. ${parsed.error.issues[0]!.message}.`,
    );
  }

  word<Value>(field: Name, { meanings, expected }: Vocabulary<Value>): Value | null {
    const text = this.text(field);
    if (!text) return null;
    return meanings.get(squash(text)) ?? this.refuse(field, `${quoted(text)} isn't known. Use ${expected}.`);
  }

  date(field: Name): string | null {
    return this.read(field, DATES);
  }

  /** Exact, as text. A unit may follow the figure where `units` knows it. */
  decimal(field: Name, units?: Vocabulary<unknown>, isLikely?: (value: string) => boolean): string | null {
    const cell = this.cells[this.sheet.span(field)[0] ?? -1];
    const text = this.text(field);
    if (UNKNOWN.test(String(cell)))
      this.note(field, `${quoted(String(cell))} isn't a number, so it is taken as empty.`);
    const { unit } = splitUnit(text);
    if (unit && !units?.meanings.has(squash(unit)) && parseNumber(`1 ${unit}`, 'point') === null)
      return this.refuse(field, `${quoted(text)} isn't a number${units ? ` of ${units.expected}` : ''}.`);
    const value = typeof cell === 'number' ? cell : this.read(field, NUMBERS, isLikely);
    // Spreadsheets compute in binary, and leave 1250.4999999999998 for 1250.50.
    return value === null ? null : Big(value).round(8).toFixed();
  }

  whole(field: Name, schema: z.ZodNumber, units?: Vocabulary<unknown>): number | null {
    const value = this.decimal(field, units);
    if (value === null || schema.safeParse(Number(value)).success)
      return value === null ? null : Number(value);
    return this.refuse(
      field,
      `${quoted(this.text(field))} isn't a whole number from ${schema.minValue} to ${schema.maxValue}.`,
    );
  }

  /** In minor units. */
  money(field: Name, schema: z.ZodType<number> = Amount): number | null {
    // "$1,250" is never a dollar and a quarter.
    const isGrouped = /[$£] ?\d+,/.test(this.text(field));
    const value = this.decimal(field, undefined, (reading) => isGrouped && Math.abs(Number(reading)) >= 1000);
    if (value === null) return null;
    const amount = toMinor(value, this.sheet.currency);
    if (amount !== null) return this.check(field, schema, amount);
    return this.refuse(
      field,
      `${quoted(this.text(field))} has more decimals than ${this.sheet.currency} does.`,
    );
  }

  /** A cell that reads two ways follows the rest of the file, or else `isLikely`. Failing those, the person is asked. */
  private read<Choice extends 'dateOrder' | 'decimalMark'>(
    field: Name,
    { choice, holds, styles, parse, spell }: Notation<Choice>,
    isLikely?: (value: string) => boolean,
  ): string | null {
    const text = this.text(field);
    if (!text) return null;
    const [one, other] = new Set(styles.flatMap((style) => parse(text, style) ?? []));
    if (!one) return this.refuse(field, `${quoted(text)} isn't a ${holds}.`);
    if (!other) return one;

    const style =
      this.sheet.habit(choice, holds, (cell) => styles.filter((each) => parse(cell, each) !== null)) ??
      styles.find((each) => isLikely?.(parse(text, each)!)) ??
      this.sheet.ask(
        choice,
        this.remark(field, `${quoted(text)} could be ${spell(one)} or ${spell(other)}.`),
      );
    this.sound &&= style !== undefined;
    return style ? parse(text, style) : null;
  }
}
