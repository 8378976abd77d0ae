import type { Fuel } from '@haulyard/core/reports/settings';

export const FUEL_WORDS: Record<Fuel['units'], Omit<Fuel, 'units'>> = {
  us: { economy: 'miles a gallon', kgCo2: 'kg of CO₂ a gallon' },
  metric: { economy: 'litres per 100 km', kgCo2: 'kg of CO₂ a litre' },
};
