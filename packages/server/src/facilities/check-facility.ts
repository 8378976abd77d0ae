import { invalid } from '@haulyard/core/contract/errors';
import type { Facility } from '@haulyard/core/facilities/api';

/** What must hold between its fields, which an edit may send one at a time. */
export function checkFacility({ rates, hours, diversionPct, coverPct }: Facility): void {
  if (new Set(rates.map(({ material }) => material)).size < rates.length)
    throw invalid('rates', 'Give each material one rate.');
  if (new Set(hours.map(({ weekday }) => weekday)).size < hours.length)
    throw invalid('hours', 'Give each day its hours once.');
  if (Number(coverPct) > Number(diversionPct))
    throw invalid('coverPct', "Landfill cover is a part of what is diverted, so it can't be more.");
}
