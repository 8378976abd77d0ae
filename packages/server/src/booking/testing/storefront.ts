import { randomUUID } from 'node:crypto';
import { bookingOfficeApi } from '@haulyard/core/booking/api';
import type { BookingSettings } from '@haulyard/core/booking/settings';
import type { Hauler } from '../../testing/hauler';

/** Turns a hauler's booking page on, at an address of its own. */
export async function openBooking({ admin }: Pick<Hauler, 'admin'>, changes: Partial<BookingSettings> = {}) {
  const { settings } = await admin.call(bookingOfficeApi.settings, {});
  const opened = { ...settings, enabled: true, slug: randomUUID(), ...changes };
  await admin.call(bookingOfficeApi.saveSettings, opened);
  return opened;
}
