import { toKg } from '../tickets/weight';

const METERS_PER_INCH = 0.0254;
const KG_PER_POUND = Number(toKg(1, 'lb'));

/** As the country's road signs give them. */
export function truckUnits(country: string): { feet: boolean; pounds: boolean } {
  return { feet: country === 'US' || country === 'GB', pounds: country === 'US' };
}

export function toFeetAndInches(meters: number): { feet: number; inches: number } {
  const inches = Math.round(meters / METERS_PER_INCH);
  return { feet: Math.floor(inches / 12), inches: inches % 12 };
}

export function fromFeetAndInches(feet: number, inches: number): number {
  return Number(((feet * 12 + inches) * METERS_PER_INCH).toFixed(2));
}

export function fromPounds(pounds: number): number {
  return Math.round(pounds * KG_PER_POUND);
}

/** The roundest number of pounds that is stored as these whole kilograms, so that 60,000 reads back as typed. */
export function toPounds(kg: number): number {
  const nearest = (step: number): number => Math.round(kg / KG_PER_POUND / step) * step;
  return fromPounds(nearest(5)) === kg ? nearest(5) : nearest(1);
}
