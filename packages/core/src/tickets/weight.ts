import Big from 'big.js';
import { z } from 'zod';

export const WeightUnit = z.enum(['lb', 'kg', 'shortTon', 'tonne']);
export type WeightUnit = z.infer<typeof WeightUnit>;

/** What a company means by "ton". */
export const TonUnit = WeightUnit.extract(['shortTon', 'tonne']);
export type TonUnit = z.infer<typeof TonUnit>;

export const WEIGHT_UNIT_NAMES: Record<WeightUnit, string> = {
  lb: 'lb',
  kg: 'kg',
  shortTon: 'tons',
  tonne: 'tonnes',
};

const KG_PER: Record<WeightUnit, string> = {
  lb: '0.45359237',
  kg: '1',
  shortTon: '907.18474',
  tonne: '1000',
};

/** Exact: every unit is a finite decimal of kilograms. */
export function toKg(value: Big.BigSource, unit: WeightUnit): string {
  return Big(value).times(KG_PER[unit]).toFixed();
}

/** Four places hold any whole number of pounds or kilograms in its own kind of ton exactly. */
export function toTons(kg: Big.BigSource, unit: TonUnit): string {
  return Big(kg).div(KG_PER[unit]).round(4, Big.roundHalfUp).toFixed();
}

export function defaultTonUnit(country: string): TonUnit {
  return country === 'US' ? 'shortTon' : 'tonne';
}

const QUERIED_ABOVE_TONS = 20;
const REFUSED_ABOVE_TONS = 50;

export interface WeightDoubt {
  /** A queried weight is saved once the person confirms it; a refused one never is. */
  verdict: 'queried' | 'refused';
  message: string;
}

export function doubtAboutWeight(net: string, unit: WeightUnit, tonUnit: TonUnit): WeightDoubt | null {
  const tons = Number(toTons(toKg(net, unit), tonUnit));
  const typed = `${net} ${WEIGHT_UNIT_NAMES[unit]}`;
  if (tons > REFUSED_ABOVE_TONS) {
    const small = tonUnit === 'shortTon' ? 'lb' : 'kg';
    const meant = `${net} ${small} (${toTons(toKg(net, small), tonUnit)} ${WEIGHT_UNIT_NAMES[tonUnit]})`;
    const hint = TonUnit.safeParse(unit).success ? `Did you mean ${meant}?` : 'Check the ticket.';
    return { verdict: 'refused', message: `${typed} is more than a truck can carry. ${hint}` };
  }
  if (tons > QUERIED_ABOVE_TONS) {
    return { verdict: 'queried', message: `${typed} is very heavy for one load. Is it the net weight?` };
  }
  if (!TonUnit.safeParse(unit).success && Number(net) > 0 && Number(net) <= QUERIED_ABOVE_TONS) {
    return {
      verdict: 'queried',
      message: `${typed} is very light. Did you mean ${net} ${WEIGHT_UNIT_NAMES[tonUnit]}?`,
    };
  }
  return null;
}
