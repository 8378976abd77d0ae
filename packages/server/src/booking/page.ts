import { bookingApi, type PublicHauler } from '@haulyard/core/booking/api';
import { type BookingSettings, defaultBookingSettings } from '@haulyard/core/booking/settings';
import { pathOf } from '@haulyard/core/contract/client';
import { notFound } from '@haulyard/core/contract/errors';
import { readFile } from '../files/files';
import { thumbnailOf } from '../files/images';
import type { Sendable } from '../http/route';
import { takesCards } from '../payments/providers';
import type { Services } from '../runtime/services';
import { inCompany, type Work } from '../runtime/work';

export async function bookingSettings({ db, company }: Work): Promise<BookingSettings> {
  const saved = await db.selectFrom('bookingSettings').selectAll().executeTakeFirst();
  if (!saved) return defaultBookingSettings(company);
  return { ...saved, materials: saved.materials.filter((material) => company.materials.includes(material)) };
}

/** Runs `operation` for the hauler whose page is open at `slug`, with the settings as they apply now. */
export async function onPage<Result>(
  services: Services,
  slug: string,
  operation: (work: Work, settings: BookingSettings) => Promise<Result>,
): Promise<Result> {
  const { companyId } = await services.allCompanies
    .selectFrom('bookingSettings')
    .select('companyId')
    .where((eb) => eb.and({ slug, enabled: true }))
    .executeTakeFirstOrThrow(() => notFound('Online booking is not open at this address.'));
  return inCompany(services, companyId, async (work) => {
    const settings = await bookingSettings(work);
    return operation(work, { ...settings, prepay: settings.prepay && (await takesCards(work)) });
  });
}

export function publicHauler({ company }: Work, { slug, enabled }: BookingSettings): PublicHauler {
  return { ...company, logoPath: enabled && company.logoFileId ? pathOf(bookingApi.logo, { slug }) : null };
}

export async function publicLogo({ db, services, company }: Work): Promise<Sendable> {
  const { id, contentType } = await db
    .selectFrom('files')
    .select(['id', 'contentType'])
    .where('id', '=', company.logoFileId)
    .executeTakeFirstOrThrow(() => notFound());
  const body = await thumbnailOf(await readFile(services, company.id, id));
  return { body, contentType, headers: { 'cache-control': 'public, max-age=3600' } };
}
