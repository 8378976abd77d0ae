import { z } from 'zod';
import { Size } from '../company/company';
import { Decimal, Price } from '../contract/fields';
import { PriceRow } from './prices';

/** The few figures from which a hauler's first price list is made. */
export const FirstPrices = PriceRow.pick({ overagePerTon: true, includedDays: true, dailyRent: true }).extend(
  {
    /** `flatRate` bills the whole rental at its delivery; `perHaul` bills each trip. */
    model: z.enum(['flatRate', 'perHaul']),
    sizes: z
      .array(z.object({ size: Size, delivery: Price, haul: Price, includedTons: Decimal }))
      .min(1, 'Choose at least one size')
      .max(30),
  },
);
export type FirstPrices = z.infer<typeof FirstPrices>;

/** A flat rate's pickup has an explicit price of 0, so that it bills only tons beyond those included. */
export function firstPriceList({
  model,
  sizes,
  overagePerTon,
  includedDays,
  dailyRent,
}: FirstPrices): PriceRow[] {
  return sizes.flatMap(({ size, delivery, haul, includedTons }): PriceRow[] => {
    const load = {
      size,
      material: null,
      price: haul,
      includedTons,
      overagePerTon,
      includedDays: 0,
      dailyRent: 0,
    };
    return [
      {
        ...load,
        serviceType: 'delivery',
        price: delivery,
        includedTons: '0',
        overagePerTon: 0,
        includedDays,
        dailyRent,
      },
      { ...load, serviceType: 'swap' },
      { ...load, serviceType: 'dumpAndReturn' },
      { ...load, serviceType: 'pickup', price: model === 'flatRate' ? 0 : haul },
    ];
  });
}
