import Big from 'big.js';
import { code as currencyByCode } from 'currency-codes';

/** Decimal places of a currency by ISO 4217: 2 for USD, 0 for JPY. Fixed by the standard, where Intl varies by engine. */
export function minorDigits(currency: string): number {
  return currencyByCode(currency)?.digits ?? 2;
}

/** `quantity` at `unitPrice` minor units, rounded half up once. */
export function times(unitPrice: number, quantity: Big.BigSource): number {
  // Adding zero turns a negative zero into zero.
  return Big(unitPrice).times(quantity).round(0, Big.roundHalfUp).toNumber() + 0;
}

export function percentOf(amount: number, percent: Big.BigSource): number {
  return times(amount, Big(percent).times('0.01'));
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** 7200 cents as "72.00". */
export function toDecimal(amount: number, currency: string): string {
  const digits = minorDigits(currency);
  return Big(amount)
    .div(10 ** digits)
    .toFixed(digits);
}

/** "72.00" as 7200 cents, or null where it is finer than the currency's smallest unit. */
export function toMinor(decimal: Big.BigSource, currency: string): number | null {
  const amount = Big(decimal).times(10 ** minorDigits(currency));
  return amount.eq(amount.round()) ? amount.toNumber() + 0 : null;
}
