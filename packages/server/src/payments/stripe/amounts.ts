import { minorDigits } from '@haulyard/core/money/money';
import { ProviderRefusal, type Sum } from '../provider';

// Stripe's own lists, which differ from ISO 4217: ISK and UGX have no fractions, yet are sent in hundredths.
const ZERO_DECIMAL = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL = 'BHD JOD KWD OMR TND'.split(' ');

const stripeDigits = (currency: string): number =>
  ZERO_DECIMAL.includes(currency) ? 0 : THREE_DECIMAL.includes(currency) ? 3 : 2;

export function toStripe({ amount, currency }: Sum): Sum {
  const scaled = (amount * 10 ** stripeDigits(currency)) / 10 ** minorDigits(currency);
  if (!Number.isInteger(scaled))
    throw new ProviderRefusal(`Stripe can't take so fine a fraction of ${currency}.`);
  return { amount: scaled, currency: currency.toLowerCase() };
}

export function fromStripe(sum: Sum): Sum {
  const currency = sum.currency.toUpperCase();
  return { amount: (sum.amount * 10 ** minorDigits(currency)) / 10 ** stripeDigits(currency), currency };
}
