import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { QUESTIONS } from '@haulyard/core/imports/choices';
import { columnLetter } from '@haulyard/core/imports/columns';
import { fieldsOf } from '@haulyard/core/imports/fields';
import {
  ImportKind,
  MAX_COLUMNS,
  MAX_IMPORT_BYTES,
  TOO_LARGE,
  UnreadableFile,
} from '@haulyard/core/imports/kinds';
import { listRecords } from '@haulyard/core/imports/list-records';
import { placeOf, type Remark } from '@haulyard/core/imports/report';
import { ImportSettings } from '@haulyard/core/imports/settings';
import { Sheet } from '@haulyard/core/imports/sheet';
import { messageOf, OperatorError } from '../runtime/operator-error';
import { readTable } from './read-file';
import { inFileOrder } from './report';

interface Options {
  dryRun?: boolean;
  company?: string;
  currency: string;
  column?: string[];
  headings: boolean;
}

const PROBLEMS_SHOWN = 20;

const flagOf = (setting: string): string => `--${setting.replace(/[A-Z]/g, '-$&').toLowerCase()}`;

export async function importCommand(kindName: string, path: string, options: Options): Promise<void> {
  const kind = ImportKind.safeParse(kindName).data;
  if (!kind) throw new OperatorError(`Say what to import: ${ImportKind.options.join(', ')}.`);
  const settings = settingsFrom(kind, options);
  try {
    const content = await contentOf(path);
    if (options.dryRun) {
      const { grid } = await readTable(kind, content, settings.sheet);
      const sheet = new Sheet(kind, grid, settings, options.currency);
      return print({ [kind]: listRecords(sheet) }, sheet);
    }
    const { importAsOperator } = await import('./import-as-operator');
    const request = { kind, fileName: basename(path), content, settings, dryRun: false };
    const { lines, totals, sheet, imported } = await importAsOperator(request, options.company);
    print(imported ? { [kind]: lines, totals } : {}, sheet);
  } catch (error) {
    throw error instanceof UnreadableFile ? new OperatorError(`${path}: ${error.message}`) : error;
  }
}

async function contentOf(path: string): Promise<Buffer> {
  try {
    if ((await stat(path)).size > MAX_IMPORT_BYTES) throw new Error(TOO_LARGE);
    return await readFile(path);
  } catch (error) {
    throw new UnreadableFile(messageOf(error));
  }
}

function settingsFrom(kind: ImportKind, options: Options): ImportSettings {
  const fields = fieldsOf(kind).map(({ name }) => name);
  const letters = Array.from({ length: MAX_COLUMNS }, (_, at) => columnLetter(at));
  const columns = options.column?.map((pair) => {
    const [field = '', letter = '?'] = pair.split('=');
    const column = letter ? letters.indexOf(letter.toUpperCase()) : null;
    if (fields.includes(field) && column !== -1) return { field, column };
    throw new OperatorError(
      `--column: give a field and its column's letter, like ${fields[0]}=B. The fields are ${fields.join(', ')}.`,
    );
  });
  const { data, error } = ImportSettings.safeParse({ ...options, columns, hasHeadings: options.headings });
  if (error)
    throw new OperatorError(`${flagOf(String(error.issues[0]!.path[0]))}: ${error.issues[0]!.message}.`);
  return data;
}

function print(results: object, sheet: Omit<Sheet, 'rows'>): void {
  const [problems, notes] = [sheet.problems, sheet.notes].map(inFileOrder) as [Remark[], Remark[]];
  for (const { choice, answer, ...where } of sheet.questions.values()) {
    const { question, answers } = QUESTIONS[choice];
    const message = `${where.message} ${question} Answer with ${flagOf(choice)} ${Object.keys(answers).join('|')}.`;
    if (!answer) problems.unshift({ ...where, message });
    else if (!sheet.settings[choice])
      notes.unshift({ ...where, message: `${message} It is taken as ${answer}.` });
  }
  console.log(JSON.stringify({ ...results, problems }, null, 2));

  for (const note of notes) console.error(`Note. ${placeOf(note)}: ${note.message}`);
  if (problems.length === 0) return;
  console.error('Nothing was imported.');
  for (const problem of problems.slice(0, PROBLEMS_SHOWN))
    console.error(`${placeOf(problem)}: ${problem.message}`);
  process.exitCode = 1;
}
