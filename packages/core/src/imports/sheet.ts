import type { Choice, Choices } from './choices';
import {
  type Cell,
  columnLetter,
  type Columns,
  filledCells,
  findHeadings,
  recogniseColumns,
  withContinuations,
} from './columns';
import { parseDate } from './dates';
import { type Field, type FieldName, fieldsOf } from './fields';
import { type ImportKind, MAX_ROWS, UnreadableFile } from './kinds';
import type { Question, Remark } from './report';
import { Row } from './row';
import type { ImportSettings } from './settings';

const TOTAL = /^(grand |sub ?)?(totals?|sum)( for .+| ?\(.*\))?:?$/i;
const REMARK =
  /^(#\s|\/\/|\*|[-=`]{3}|(notes?|source|page \d+|generated|exported|printed|end of report)\b(:| (on|by|at|from|of)\b|$))/i;

/** A file's table, with its columns recognised. It gathers what the readers of its rows find wrong. */
export class Sheet<Kind extends ImportKind = ImportKind> {
  readonly headings: string[];
  readonly columns: Columns;
  readonly rows: Row<FieldName<Kind>>[] = [];
  readonly problems: Remark[] = [];
  readonly notes: Remark[] = [];
  readonly questions = new Map<Choice, Question>();
  /** The first cell under each heading. */
  readonly examples: string[];
  private readonly spans = new Map<string, number[]>();
  private readonly habits = new Map<Choice, string | undefined>();

  constructor(
    readonly kind: Kind,
    grid: Cell[][],
    readonly settings: ImportSettings,
    readonly currency: string,
  ) {
    if (grid.every((cells) => filledCells(cells).length === 0))
      throw new UnreadableFile('The file is empty.');
    const top = settings.hasHeadings === false ? -1 : findHeadings(kind, grid).index;
    const given = grid[top] ?? [];
    const body = grid.slice(top + 1);
    const width = body.reduce((widest, cells) => Math.max(widest, cells.length), given.length);
    this.headings = Array.from({ length: width }, (_, at) =>
      String(given[at] || `Column ${columnLetter(at)}`),
    );
    this.examples = this.headings.map((_, at) => String(body.find((cells) => cells[at])?.[at] ?? ''));

    this.columns = recogniseColumns(kind, given);
    const isSameLayout = (settings.forHeadings ?? this.headings.join()) === this.headings.join();
    for (const { field, column } of (isSameLayout && settings.columns) || []) {
      if (column === null || column >= width) this.columns.delete(field);
      else this.columns.set(field, column);
    }
    for (const [field, column] of this.columns)
      this.spans.set(field, /address|email/i.test(field) ? withContinuations(given, column) : [column]);

    for (const { name, label, required, standIn = name } of fieldsOf(kind))
      if (required && !this.columns.has(name) && !this.columns.has(standIn)) this.lacks(label);
    this.noteTwins();
    if (this.problems.length === 0) this.takeRows(body, top + 2, given);
  }

  /** True while nothing stands in the way of importing it. */
  get clear(): boolean {
    return this.problems.length === 0 && [...this.questions.values()].every(({ answer }) => answer !== null);
  }

  /** For a problem with the file as a whole. */
  refuse(message: string): void {
    this.problems.push({ row: null, column: null, message });
  }

  lacks(label: string): void {
    this.refuse(`No column is headed “${label}”. Choose the one that holds it.`);
  }

  /** A field's column, and those that continue it. */
  span(field: string): number[] {
    return this.spans.get(field) ?? [];
  }

  /** The person's answer, or else `usual`. Either way the question is shown, so that they can change their mind. */
  ask<Name extends Choice>(choice: Name, where: Remark, usual?: Choices[Name]): Choices[Name] {
    const answer = this.settings[choice] ?? usual;
    if (!this.questions.has(choice)) this.questions.set(choice, { ...where, choice, answer: answer ?? null });
    return answer;
  }

  /** The one style that the file's other cells can be read in, if they agree on one. */
  habit<Style extends string>(
    choice: Choice,
    holds: Field['holds'],
    stylesOf: (text: string) => Style[],
  ): Style | undefined {
    if (!this.habits.has(choice)) {
      const columns = fieldsOf(this.kind).flatMap((field) =>
        field.holds === holds ? this.span(field.name) : [],
      );
      const shown = new Set<Style>();
      for (const { cells } of this.rows) {
        for (const column of columns) {
          const cell = cells[column];
          const styles = cell && typeof cell === 'string' ? stylesOf(cell) : [];
          if (styles.length === 1) shown.add(styles[0]!);
        }
      }
      this.habits.set(choice, shown.size === 1 ? [...shown][0] : undefined);
    }
    return this.habits.get(choice) as Style | undefined;
  }

  private noteTwins(): void {
    for (const at of this.columns.values()) {
      const column = this.headings[at]!;
      if (this.headings.indexOf(column) === this.headings.lastIndexOf(column)) continue;
      this.notes.push({
        row: null,
        column,
        message: `Several columns have this heading. Column ${columnLetter(at)} is read.`,
      });
    }
  }

  private takeRows(body: Cell[][], firstNumber: number, headings: Cell[]): void {
    const headingLine = filledCells(headings).join();
    const lastFull = body.findLastIndex((cells) => filledCells(cells).length > 1);
    let belowTable = false;
    body.forEach((cells, at) => {
      const filled = filledCells(cells);
      belowTable ||= filled.length === 0 && lastFull >= 0 && at > lastFull;
      if (filled.length === 0 || filled.join() === headingLine) return;

      const row = new Row<FieldName<Kind>>(this, firstNumber + at, cells);
      const first = String(filled[0]);
      // A firm may be named Total, but a sum can't be written to or rung.
      if (TOTAL.test(first) && !['email', 'phone', 'address'].some((field) => (row as Row).text(field)))
        row.note(null, `“${first.slice(0, 80)}” looks like a total, so it is left out.`);
      else if (filled.length === 1 && (belowTable || REMARK.test(first) || parseDate(first, 'monthFirst')))
        row.note(null, `“${first.slice(0, 80)}” looks like a remark, so it is left out.`);
      else if (headings.length > 0 && filledCells(cells.slice(headings.length)).length > 0)
        row.refuse(
          null,
          'This row has more cells than there are headings. Put quotes around text that holds a comma.',
        );
      else this.rows.push(row);
    });

    const limit = MAX_ROWS[this.kind];
    if (this.rows.length > limit)
      throw new UnreadableFile(
        `The file has more than the limit of ${limit.toLocaleString('en')} rows. Split it, and import each part.`,
      );
    if (this.rows.length === 0 && this.problems.length === 0)
      this.refuse('There are no rows under the headings.');
  }
}
