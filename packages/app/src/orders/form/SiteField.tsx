import type { Site } from '@haulyard/core/customers/api';
import { siteName } from '@haulyard/core/customers/site';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { AddressField } from '../../maps';
import type { OrderDraft, OrderForm } from './order-form';

/** One field for the customer's sites and for any new address. */
export function SiteField({ form, sites }: { form: OrderForm; sites: readonly Site[] }): ReactNode {
  const { siteId, newSite } = form.values;
  function change(site: Site | undefined, place: OrderDraft['newSite']): void {
    // What was typed about a site on record belongs to that site.
    if (siteId && siteId !== site?.id) form.set('access', undefined);
    form.set('siteId', site?.id ?? null);
    form.set('newSite', site ? null : place);
    form.set('rentalId', null);
  }

  const onlyId = sites.length === 1 ? sites[0]!.id : undefined;
  const takeTheOnly = useEffectEvent(() => siteId || newSite || change(sites[0], null));
  useEffect(() => void (onlyId && takeTheOnly()), [onlyId]);

  const words = newSite?.address?.toLowerCase().split(/\s+/) ?? [];
  const known = sites
    .filter(({ label, address }) => words.every((word) => `${label} ${address}`.toLowerCase().includes(word)))
    .map((site) => ({
      label: siteName(site),
      detail: site.label ? site.address : "One of this customer's sites",
      icon: Bookmark,
      chosen: site.id === siteId,
      onPick: () => change(site, null),
    }));
  const { name, error } = form.field(newSite ? 'newSite' : 'siteId');
  return (
    <AddressField
      label="Site address"
      {...{ name, error, known }}
      hint={newSite?.lat == null ? undefined : 'This will be saved as a new site.'}
      value={newSite ?? sites.find(({ id }) => id === siteId)}
      onChange={(place) => {
        const same = ({ address, lat, lon }: Site): boolean =>
          address === place?.address && lat === place.lat && lon === place.lon;
        change(sites.find(same), place);
      }}
    />
  );
}
