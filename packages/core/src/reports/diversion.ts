import Big from 'big.js';
import type { Facility } from '../facilities/api';
import { warmFactor } from './emissions';
import type { MaterialRule, Stream } from './settings';

const SOIL = /soil|\b(dirt|earth|spoil|clean fill|land.?clearing)\b/i;
const MIXED =
  /\b(mixed|commingled|debris|c ?& ?d|construction|demolition|general|household|msw|junk|trash|garbage|rubbish|refuse|waste)\b/i;

/** The company's own rule for a material, or else what its name suggests. */
export function ruleFor(material: string, own: readonly MaterialRule[] = []): MaterialRule {
  const warm = warmFactor(material);
  const stream = SOIL.test(material) ? 'leftOut' : !warm && MIXED.test(material) ? 'mixed' : 'single';
  const usual: MaterialRule = {
    material,
    stream,
    recycled: warm?.recycled ?? null,
    landfilled: warm?.landfilled ?? null,
  };
  return own.find((rule) => rule.material === material) ?? usual;
}

export interface Fate {
  name: string;
  /** The part of the load that counts as diverted, from 0 to 1. Null leaves the load out of the rate. */
  share: string | null;
  /** The facility's own rate decided it. */
  sorted?: boolean;
}

/** What became of a load, as LEED v4 counts it. Whatever is not known to be diverted is waste. */
export function fateOf(
  { stream, isDiversionMaterial }: { stream: Stream; isDiversionMaterial: boolean },
  facility: Pick<Facility, 'kind' | 'diversionPct' | 'coverPct'> | undefined,
): Fate {
  if (stream === 'leftOut') return { name: 'Left out (soil, land clearing)', share: null };
  if (!facility) return { name: 'Not known', share: '0' };
  const { kind, diversionPct, coverPct } = facility;
  if (kind === 'landfill') return { name: 'Landfilled', share: '0' };
  if (stream === 'single' && (kind === 'recycler' || (kind === 'sorter' && isDiversionMaterial)))
    return { name: 'Recycled', share: '1' };
  if (diversionPct === null) return { name: 'Waste (no rate reported)', share: '0' };
  const percent = Big(diversionPct).minus(coverPct ?? 0);
  return { name: `Sorted, ${percent.toFixed()}% diverted`, share: percent.div(100).toFixed(), sorted: true };
}
