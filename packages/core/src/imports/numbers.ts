import Big from 'big.js';
import { code as currencyByCode } from 'currency-codes';
import type { Choices } from './choices';

export type DecimalMark = NonNullable<Choices['decimalMark']>;

// Groups of three, or India's groups of two before a last three.
const whole = (group: string): string => `(\\d*|[1-9]\\d{0,2}(?:[${group}' ]\\d{2,3})*[${group}' ]\\d{3})`;
const SHAPES: Record<DecimalMark, RegExp> = {
  point: new RegExp(`^${whole(',')}(?:\\.(\\d*))?(e[+-]?\\d{1,2})?$`, 'i'),
  comma: new RegExp(`^${whole('.')}(?:,(\\d*))?(e[+-]?\\d{1,2})?$`, 'i'),
};

/** "($1,250.50)" as "-1250.5", or null where the text is no number with this decimal mark. */
export function parseNumber(text: string, mark: DecimalMark): string | null {
  if (text.length > 50) return null;
  const signed = text
    .normalize('NFKC')
    .replace(/[a-z]{0,2}\p{Sc}/giu, '')
    .replace(/[a-z]{3,}/gi, (word) => (currencyByCode(word) ? '' : word))
    .replace(/[−–—]/g, '-')
    .replaceAll('’', "'")
    .trim();
  // Accounting formats show zero as a dash.
  if (signed === '-') return '0';
  const negative = /^(?:\((.*)\)|-(.*)|(.*?)(?:-|cr))$/i.exec(signed);
  const digits = (negative ? negative.slice(1).join('') : signed.replace(/^\+|dr$/i, '')).trim();
  const [, units, decimals, exponent = ''] = SHAPES[mark].exec(digits) ?? [];
  if (!units && !decimals) return null;
  const value = Big(`${units!.replace(/\D/g, '') || 0}.${decimals || 0}${exponent}`);
  return (negative && !value.eq(0) ? value.neg() : value).toFixed();
}

/** "6,480 lb" as its figure and its unit. */
export function splitUnit(text: string): { figure: string; unit: string } {
  const [, figure, unit] = /^([\d.,' ]{0,30}\d)[ -]?([a-z][a-z. ]{0,20}[³3]?)$/i.exec(text) ?? [];
  return figure && unit && !/^(cr|e3)$/i.test(unit) ? { figure, unit } : { figure: text, unit: '' };
}
