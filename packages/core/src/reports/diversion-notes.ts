import type { CompanyProfile } from '../company/company';
import { count } from '../company/format';
import type { DiversionReport } from './api';
import { FIGURES } from './figures';
import type { Range } from './range';

export const diversionFileName = ({ from, to }: Range): string => `Diversion report ${from} to ${to}`;

export function unweighedNote(loads: number): string {
  return `${count(loads, 'load has', 'loads have')} no weight yet, and ${loads === 1 ? 'is' : 'are'} in no tonnage or rate.`;
}

/** What a reviewer needs to check the rates: the same on screen, in the PDF and in the CSV. */
export function methodNotes(
  { diversionMaterials, tonUnit }: CompanyProfile,
  { sorters }: Pick<DiversionReport, 'sorters'>,
): string[] {
  return [
    `${FIGURES.diversion.definition} The diversion materials are: ${diversionMaterials.join(', ') || 'none'}.`,
    `${FIGURES.byDestination.definition} A load with no known destination or rate counts as waste.`,
    ...sorters.map(
      ({ name, diversionPct, coverPct }) =>
        `${name} reports ${Number(diversionPct)}% diverted, of which ${Number(coverPct)} points are landfill cover.`,
    ),
    `Weights are net, from scale tickets, in ${tonUnit === 'shortTon' ? 'short tons of 2,000 lb' : 'tonnes'}. This report awards no LEED points.`,
  ];
}
