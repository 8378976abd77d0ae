import { toMinor } from '@haulyard/core/money/money';

/**
 * What was typed, with a point for its decimals. A comma is a decimal comma, except between thousands where the
 * country writes them so. Text that is no number is given back, for the schema to refuse.
 */
export function readDecimal(typed: string, groupsWithComma: boolean): string {
  const text = typed.trim();
  const grouped = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(text) && (groupsWithComma || text.includes('.'));
  const plain = grouped ? text.replaceAll(',', '') : text.replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? plain.replace(/^(-?)\./, '$10.').replace(/\.$/, '') : text;
}

/** Null when blank, and NaN (which no schema takes) when it is not a whole number. */
export function readInteger(typed: string, groupsWithComma: boolean): number | null {
  const decimal = readDecimal(typed, groupsWithComma);
  if (decimal === '') return null;
  return /^-?\d+$/.test(decimal) ? Number(decimal) : NaN;
}

/** Minor units; null when blank, and NaN when it is no amount of this currency. */
export function readMoney(typed: string, groupsWithComma: boolean, currency: string): number | null {
  const decimal = readDecimal(typed, groupsWithComma);
  if (decimal === '') return null;
  return /^-?\d+(\.\d+)?$/.test(decimal) ? (toMinor(decimal, currency) ?? NaN) : NaN;
}
