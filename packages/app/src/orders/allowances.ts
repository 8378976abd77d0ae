import { count, type Format } from '@haulyard/core/company/format';
import { SERVICE_STEPS, type ServiceType } from '@haulyard/core/orders/service';
import type { Quote } from '@haulyard/core/prices/prices';

/** "2 t included, then $60.00 a ton". Empty for a flat price. */
export function allowancesOf(quote: Quote, serviceType: ServiceType, format: Format): string {
  const { includedTons, overagePerTon, includedDays, dailyRent } = quote;
  if (SERVICE_STEPS[serviceType].collects)
    return overagePerTon > 0
      ? `${format.tons(includedTons)} included, then ${format.money(overagePerTon)} a ton`
      : '';
  return dailyRent > 0 ? `${count(includedDays, 'day')} included, then ${format.money(dailyRent)} a day` : '';
}
