import { METERS_PER_MILE } from '../company/format';
import { toKg } from '../tickets/weight';
import type { Fuel, MaterialRule } from './settings';

export const DEFAULT_FUEL: Record<Fuel['units'], Fuel> = {
  us: { units: 'us', economy: '5', kgCo2: '10.15' },
  metric: { units: 'metric', economy: '47', kgCo2: '2.68' },
};

export const FUEL_SOURCES = {
  economy:
    "The default of 5 miles to the US gallon (47 litres per 100 km) is an assumption. Enter your fleet's own.",
  kgCo2:
    'The default is for diesel: 10.15 kg a US gallon (2.68 a litre), read from the US Energy Information ' +
    "Administration's Fuel Emission Coefficients for its Voluntary Reporting of Greenhouse Gases Program.",
};

export const WARM_SOURCE =
  "The default material factors are computed from the matrices of the US EPA's WARM v15 (github.com/USEPA/WARMer, commit 0ba5c8a, " +
  'marked alpha), not copied from a published table. The EPA says that WARM compares scenarios and is not for inventories.';

interface WarmFactor {
  /** The whole name, so that "Metal roofing" is not taken for shingles. */
  called: RegExp;
  name: string;
  recycled: string;
  landfilled: string;
  doubt?: string;
}

const WARM: WarmFactor[] = [
  { called: /^(clean )?concrete$/i, name: 'concrete', recycled: '-0.008', landfilled: '0.02' },
  { called: /^asphalt( paving)?$/i, name: 'asphalt paving', recycled: '-0.081', landfilled: '0.02' },
  {
    called: /^(roofing|(asphalt )?shingles)$/i,
    name: 'asphalt shingles',
    recycled: '-0.09',
    landfilled: '0.02',
  },
  { called: /^(drywall|gypsum|plasterboard)$/i, name: 'drywall', recycled: '0.026', landfilled: '-0.061' },
  {
    called: /^(clean )?(wood|lumber|timber)$/i,
    name: 'dimensional lumber',
    recycled: '-2.661',
    landfilled: '-0.923',
  },
  { called: /^cardboard$/i, name: 'cardboard', recycled: '-3.135', landfilled: '0.182' },
  {
    called: /^(scrap |mixed )?metals?$/i,
    name: 'mixed metals',
    recycled: '-4.18',
    landfilled: '0.02',
    doubt: 'doubtful: the published table may differ',
  },
];

export const warmFactor = (material: string): WarmFactor | undefined =>
  WARM.find(({ called }) => called.test(material));

export function factorSource({ material, recycled, landfilled }: MaterialRule): string {
  if (recycled === null) return 'No factor';
  const warm = warmFactor(material);
  if (!warm || Number(warm.recycled) !== Number(recycled) || Number(warm.landfilled) !== Number(landfilled))
    return 'Your own factors';
  return `Computed from EPA WARM v15, ${warm.name}${warm.doubt ? ` (${warm.doubt})` : ''}`;
}

const KG_PER_SHORT_TON = Number(toKg(1, 'shortTon'));

/** Tonnes of CO2e saved by recycling a kilogram instead of landfilling it. Drywall's is negative. */
export function savingPerKg({ recycled, landfilled }: MaterialRule): number | null {
  return recycled === null ? null : (Number(landfilled) - Number(recycled)) / KG_PER_SHORT_TON;
}

/** In tonnes of CO2. */
export function emittedOver(meters: number, { units, economy, kgCo2 }: Fuel): number {
  const burnt =
    units === 'us' ? meters / METERS_PER_MILE / Number(economy) : (meters / 100_000) * Number(economy);
  return (burnt * Number(kgCo2)) / 1000;
}
