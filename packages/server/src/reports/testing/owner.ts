import type { InputOf } from '@haulyard/core/contract/endpoint';
import { facilitiesApi, type NewFacility } from '@haulyard/core/facilities/api';
import { reportsApi } from '@haulyard/core/reports/api';
import { FigureName } from '@haulyard/core/reports/figures';
import type { ReportSettings } from '@haulyard/core/reports/settings';
import type { SheetName } from '@haulyard/core/reports/sheets';
import { stopsApi } from '@haulyard/core/stops/api';
import { haulerWithBooks } from '../../billing/testing/books';
import { QUARRY_ROAD } from '../../testing/hauler';

export type Owner = Awaited<ReturnType<typeof haulerWithReports>>;

/** A hauler with a recycler ($10 a ton of concrete) and a sorter (80%, 20 points of it cover; $50 a ton of mixed waste). */
export async function haulerWithReports(...given: Parameters<typeof haulerWithBooks>) {
  const hauler = await haulerWithBooks(...given);
  const { call } = hauler;
  const addFacility = (
    fields: Omit<NewFacility, keyof typeof QUARRY_ROAD>,
    material: string,
    perTon: number,
  ) => call(facilitiesApi.create, { ...QUARRY_ROAD, ...fields, rates: [{ material, perTon, minimum: 0 }] });
  const todayOnly = () => ({ from: hauler.today(), to: hauler.today() });
  return {
    ...hauler,
    todayOnly,
    recycler: await addFacility({ name: 'Riverside Recycling', kind: 'recycler' }, 'Concrete', 1000),
    sorter: await addFacility(
      { name: 'Eastside Sorting', kind: 'sorter', diversionPct: '80', coverPct: '20' },
      'Mixed waste',
      5000,
    ),
    async haul(material: string, net: string, { id: facilityId } = hauler.facility, siteId = hauler.site.id) {
      const order = await hauler.assigned({ material, siteId });
      await call(stopsApi.complete, {
        id: order.id,
        ticket: { facilityId, net, unit: 'shortTon', number: `T${order.number}` },
      });
      return order;
    },
    figures: async (from = hauler.today(), to = from) =>
      (await call(reportsApi.summary, { from, to, figures: FigureName.options })).current.figures,
    sheet: async (sheet: SheetName, query: Partial<InputOf<typeof reportsApi.sheet>> = {}) =>
      (await call(reportsApi.sheet, { sheet, ...todayOnly(), limit: 500, ...query })).items.map(
        ({ cells }) => cells,
      ),
    changeSettings: async (edit: Partial<ReportSettings>) =>
      call(reportsApi.saveSettings, { ...(await call(reportsApi.settings, {})), ...edit }),
  };
}
