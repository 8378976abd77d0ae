import { isDeepStrictEqual } from 'node:util';
import { formatFor } from '@haulyard/core/company/format';
import { conflict, forbidden, invalid } from '@haulyard/core/contract/errors';
import { cannotCarry } from '@haulyard/core/dispatch/board';
import type { OrderDetail, OrderEdit } from '@haulyard/core/orders/api';
import { ENDED, STATUS_NAMES } from '@haulyard/core/orders/lifecycle';
import { jobName } from '@haulyard/core/orders/service';
import { auditEdit } from '../audit/audit';
import { followPo } from '../billing/follow-po';
import { checkMaterial, checkSize } from '../company/offered';
import { checkVersion } from '../database/versions';
import { getCarrier } from '../dispatch/put-on-truck';
import { offeredPrices } from '../prices/offered-prices';
import { checkInTurn } from '../rentals/order-of-work';
import { rentalForOrder } from '../rentals/rental-for-order';
import type { Work } from '../runtime/work';
import { checkCustomerMayChange } from './cancel-order';
import { checkPo, customerAt } from './create-order';
import { getOrderDetail, lockOrder } from './queries';
import { listQuote, withAgreedPrice } from './quote-order';
import { releaseRental } from './release-rental';
import { saveOrder } from './save-order';
import { changeSlot } from './schedule-orders';
import { saveSiteAccess } from './site-access';
import type { OrderRow } from './tables';

const CONTAINER_FIELDS = ['siteId', 'serviceType', 'size'] as const;

export async function updateOrder(work: Work, edit: OrderEdit): Promise<OrderRow> {
  const order = await lockOrder(work, edit.id);
  const differs = (field: keyof OrderEdit & keyof OrderRow): boolean =>
    edit[field] !== undefined && edit[field] !== order[field];
  checkCustomerMayChange(work, order);
  checkVersion('order', order, edit.version);
  if (differs('facilityId') && work.actor?.role === 'customer') throw forbidden();
  const newContainer = CONTAINER_FIELDS.some(differs);
  const newJob = newContainer || differs('material');
  const newPrice = edit.price != null && edit.price !== order.quote?.price;
  if (ENDED.includes(order.status) && (newJob || newPrice || differs('requestedDate') || differs('window'))) {
    const status = STATUS_NAMES[order.status].toLowerCase();
    throw conflict(`Order ${order.number} is ${status}, so only its PO number and notes can change.`);
  }

  const { siteId = order.siteId, serviceType = order.serviceType, size = order.size } = edit;
  const {
    material = order.material,
    poNumber = order.poNumber,
    notes = order.notes,
    facilityId = order.facilityId,
  } = edit;
  const fields = { siteId, serviceType, size, material, poNumber, notes, facilityId };
  const wanted = { ...order, ...fields };
  if (differs('size')) await checkNewSize(work, wanted);
  if (differs('material')) checkMaterial(work, material);
  const customer = await customerAt(work, siteId);
  if (differs('siteId') && (customer.id !== order.customerId || customer.siteArchived))
    throw invalid('siteId', "Choose one of this customer's present sites.");
  if (differs('poNumber')) checkPo(customer, poNumber);

  let saved = order;
  if (newPrice || !isDeepStrictEqual(wanted, order)) {
    const before = inWords(work, await getOrderDetail(work, order.id));
    const { rentalId, containerId, quote } = newJob
      ? await rebookJob(work, order, wanted, newContainer)
      : order;
    const terms = withAgreedPrice(work, quote, edit.price);
    saved = await saveOrder(work, order, {
      ...fields,
      rentalId,
      containerId,
      quote: terms && JSON.stringify(terms),
    });
    if (serviceType === 'delivery' && rentalId) {
      // Another material can have other rent.
      const newRent =
        quote?.includedDays !== order.quote?.includedDays || quote?.dailyRent !== order.quote?.dailyRent;
      const rent = newRent && quote && { includedDays: quote.includedDays, dailyRent: quote.dailyRent };
      await work.db
        .updateTable('rentals')
        .set({ material, poNumber, ...rent })
        .where('id', '=', rentalId)
        .where('status', '=', 'booked')
        .execute();
      work.changed('rentals', rentalId, { customerId: order.customerId });
    }
    if (differs('poNumber')) await followPo(work, saved);
    const after = inWords(work, await getOrderDetail(work, order.id));
    await auditEdit(work, 'orders', order.id, `Edited order ${order.number}`, before, after);
  }
  if (edit.access) await saveSiteAccess(work, siteId, edit.access);
  const { requestedDate = order.requestedDate, window, askedByCustomer } = edit;
  if (differs('requestedDate')) await checkInTurn(work, { ...saved, requestedDate });
  return changeSlot(work, saved, { requestedDate, window, askedByCustomer });
}

async function checkNewSize(work: Work, order: OrderRow): Promise<void> {
  checkSize(work, order.size);
  const refusal = order.truckId && cannotCarry(await getCarrier(work, order.truckId), order);
  if (refusal) throw invalid('size', `${refusal} The order has to come off that truck first.`);
}

/** A different job has a different price, and with another container a different rental. */
async function rebookJob(
  work: Work,
  order: OrderRow,
  wanted: OrderRow,
  newContainer: boolean,
): Promise<Pick<OrderRow, 'rentalId' | 'containerId' | 'quote'>> {
  const offered = await offeredPrices(work, order.customerId);
  if (newContainer) await releaseRental(work, order);
  const sameBox =
    wanted.siteId === order.siteId && wanted.size === order.size && order.serviceType !== 'delivery';
  const rental = newContainer
    ? await rentalForOrder(
        work,
        { ...wanted, rentalId: sameBox ? order.rentalId : null },
        order.customerId,
        offered,
      )
    : await work.db.selectFrom('rentals').selectAll().where('id', '=', order.rentalId).executeTakeFirst();
  return {
    rentalId: rental?.id ?? null,
    containerId: rental?.containerId ?? null,
    quote: listQuote(rental, offered, wanted),
  };
}

/** What the log of changes compares. */
function inWords({ company }: Work, order: OrderDetail): object {
  const { material, poNumber, notes, quote } = order;
  return {
    job: jobName(order),
    site: order.site.address,
    quotedPrice: quote && formatFor(company).money(quote.price),
    facility: order.facilityName,
    material,
    poNumber,
    notes,
  };
}
