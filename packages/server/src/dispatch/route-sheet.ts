import { count, formatFor } from '@haulyard/core/company/format';
import { conflict } from '@haulyard/core/contract/errors';
import type { Order } from '@haulyard/core/orders/api';
import { ENDED, STATUS_NAMES } from '@haulyard/core/orders/lifecycle';
import { jobName, SERVICE_STEPS } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import type { Sendable } from '../http/route';
import { selectOrders } from '../orders/queries';
import { renderPdf, STRONG } from '../pdf/document';
import { facts, letterhead } from '../pdf/letterhead';
import { type Column, table } from '../pdf/table';
import type { Work } from '../runtime/work';
import { readBoard } from './read-board';

const COLUMNS: Column[] = [
  { title: 'Stop', width: 32 },
  { title: 'Job', width: 135 },
  { title: 'Customer and site' },
  { title: 'Notes' },
  { title: 'To fill in', width: 140 },
];

const lines = (...all: (string | false)[]): string => all.filter(Boolean).join('\n');
const labelled = (label: string, value: string): string => value && `${label}: ${value}`;

/** It goes in the cab, so it shows no prices. */
function cellsOf(order: Order, at: number): string[] {
  const { site, status } = order;
  const { drops, collects } = SERVICE_STEPS[order.serviceType];
  return [
    String(at + 1),
    lines(jobName(order), order.material, WINDOW_NAMES[order.window], `Order ${order.number}`),
    lines(order.customerName, site.label, site.address, `${site.contactName} ${site.contactPhone}`.trim()),
    lines(
      labelled('Gate', site.gateNotes),
      labelled('Placement', site.placementNotes),
      labelled('PO', order.poNumber),
      order.notes,
    ),
    ENDED.includes(status)
      ? STATUS_NAMES[status]
      : lines(
          'Time:',
          drops && 'Container left:',
          collects && 'Container taken:',
          collects && 'Ticket and net:',
        ),
  ];
}

/** Each truck that has stops starts a page. */
export async function routeSheet(
  work: Work,
  { date, truckId }: { date: string; truckId?: string },
): Promise<Sendable> {
  const { company } = work;
  const format = formatFor(company);
  const day = format.date(date);
  const board = await readBoard(work, date);
  const lanes = board.lanes.filter((lane) => lane.stops.length > 0 && (!truckId || lane.truckId === truckId));
  if (lanes.length === 0) throw conflict(`There is no route to print for ${day}. Assign a stop first.`);
  const orders = await selectOrders(work)
    .where('requestedDate', '=', date)
    .orderBy('sequence')
    .orderBy('number')
    .execute();

  const footer = `Printed ${format.dateTime(work.now)}`;
  const body = await renderPdf(
    { title: `Route sheet, ${day}`, country: company.country, landscape: true, footer },
    (pdf) => {
      for (const [at, lane] of lanes.entries()) {
        if (at > 0) pdf.addPage();
        letterhead(pdf, { ...company, logo: null }, 'Route sheet', day);
        facts(pdf, [
          { label: 'Truck', value: lane.name, style: STRONG },
          { label: 'Driver', value: lane.driverName ?? 'No driver', style: STRONG },
          { label: 'Route', value: count(lane.stops.length, 'stop'), grow: 2 },
        ]);
        table(pdf, COLUMNS, orders.filter((order) => order.truckId === lane.truckId).map(cellsOf));
      }
    },
  );
  return { body, contentType: 'application/pdf', filename: `Route sheet ${date}.pdf` };
}
