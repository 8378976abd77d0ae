import Big from 'big.js';
import { text } from '../contract/fields';
import { doubtAboutWeight, type TonUnit, type WeightUnit } from '../tickets/weight';
import { squash } from './columns';
import type { FieldName } from './fields';
import { splitUnit } from './numbers';
import type { Row } from './row';
import type { Sheet } from './sheet';
import { WEIGHT_UNITS } from './words';

type TicketRow = Row<FieldName<'tickets'>>;

type Weigh = (field: 'net' | 'gross' | 'tare') => string | null;

export interface ListedTicket {
  row: TicketRow;
  number: string;
  date: string;
  net: string;
  unit: WeightUnit;
}

export function readTickets(sheet: Sheet<'tickets'>, tonUnit: TonUnit): ListedTicket[] {
  const { columns } = sheet;
  if (!columns.has('net') && !(columns.has('gross') && columns.has('tare'))) {
    sheet.lacks('Net weight');
    return [];
  }
  return sheet.rows.flatMap((row) => {
    const field = row.text('net') || !columns.has('gross') || !columns.has('tare') ? 'net' : 'gross';
    row.require('number', 'date', field);
    const unit = readUnit(row, field, tonUnit);
    // "6,480" is thousands of pounds or kilograms, but only a few tons.
    const weigh: Weigh = (name) =>
      row.decimal(name, WEIGHT_UNITS, (value) => Number(value) >= 1000 === (unit === 'lb' || unit === 'kg'));
    const ticket: ListedTicket = {
      row,
      number: row.text('number', text(60)),
      date: row.date('date')!,
      net: (field === 'net' ? weigh('net') : grossLessTare(row, weigh))!,
      unit: unit!,
    };
    if (!row.sound || !ticket.unit) return [];
    const doubt = doubtAboutWeight(ticket.net, ticket.unit, tonUnit);
    if (doubt?.verdict === 'refused') row.refuse(field, doubt.message);
    if (Big(ticket.net).lt(0)) row.refuse(field, 'The net weight is less than zero.');
    return row.sound ? [ticket] : [];
  });
}

function grossLessTare(row: TicketRow, weigh: Weigh): string | null {
  row.require('tare');
  const [gross, tare] = [weigh('gross'), weigh('tare')];
  return gross === null || tare === null ? null : Big(gross).minus(tare).toFixed();
}

/** From the cell, its heading or a column of units. Failing those, the person is asked. */
function readUnit(row: TicketRow, field: 'net' | 'gross', tonUnit: TonUnit): WeightUnit | null | undefined {
  if (!row.text(field)) return null;
  const where = row.remark(field, `Nothing says what unit “${row.text(field).slice(0, 60)}” is in.`);
  const words = [
    splitUnit(row.text(field)).unit,
    ...where.column!.replace(/([a-z])([A-Z])/g, '$1 $2').split(/(?<!metric|short)[^a-z]+/i),
  ];
  const unit =
    words.map((word) => WEIGHT_UNITS.meanings.get(squash(word))).find(Boolean) ??
    (row.text('unit') ? row.word('unit', WEIGHT_UNITS) : row.sheet.ask('weightUnit', where));
  return unit === 'ton' ? tonUnit : unit;
}
