import type { bookingOfficeApi } from '@haulyard/core/booking/api';
import type { BookingSettings } from '@haulyard/core/booking/settings';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { invalid } from '@haulyard/core/contract/errors';
import { auditEdit } from '../audit/audit';
import { checkMaterial } from '../company/offered';
import { availabilityOn } from '../containers/availability';
import { onViolation } from '../database/errors';
import { takesCards } from '../payments/providers';
import type { Work } from '../runtime/work';
import { publicPrices } from './offers';
import { bookingSettings } from './page';

const NO_YARD = "The service area is measured from your yard. Set it in the company's settings first.";

export async function getSettings(work: Work): Promise<OutputOf<typeof bookingOfficeApi.settings>> {
  const settings = await bookingSettings(work);
  const priceOf = await publicPrices(work);
  const gaps = (await availabilityOn(work, work.today)).flatMap(({ size, owned }) => {
    if (!settings.materials.some((material) => priceOf(size, material)))
      return `${size} yd is not offered until it has a price for delivery and one for pickup.`;
    return owned ? [] : `${size} yd can't be booked until Inventory has containers of that size.`;
  });
  return {
    settings,
    url: `${work.services.publicUrl}/book/${settings.slug}`,
    takesCards: await takesCards(work),
    gaps: work.company.yard ? gaps : [NO_YARD, ...gaps],
  };
}

export async function saveSettings(work: Work, settings: BookingSettings): Promise<void> {
  if (settings.enabled && !work.company.yard) throw invalid('radiusMeters', NO_YARD);
  for (const material of settings.materials) checkMaterial(work, material);
  await auditEdit(
    work,
    'companies',
    work.company.id,
    'Changed online booking',
    await bookingSettings(work),
    settings,
  );
  await work.db
    .insertInto('bookingSettings')
    .values(settings)
    .onConflict((clash) => clash.column('companyId').doUpdateSet(settings))
    .execute()
    .catch(onViolation('booking_slug_taken', () => invalid('slug', 'Another company has this address.')));
  work.changed('company');
}
