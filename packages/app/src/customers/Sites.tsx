import { customersApi, type Site } from '@haulyard/core/customers/api';
import { siteName } from '@haulyard/core/customers/site';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useApi } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { urlOf } from '../navigation';
import { archivedLast, dotted } from '../records/lists';
import { archivedBadge } from '../records/RecordPage';
import { useRemoval } from '../records/useRemoval';
import { Button, Menu, type MenuItem, QueryView, Section, Table, Text } from '../ui';
import { SiteDialog } from './SiteDialog';

const contactOf = (site: Site): string => dotted(site.contactName, site.contactPhone);
const notesOf = (site: Site): string => dotted(site.gateNotes, site.placementNotes);

/** A customer's sites, for the office and for the portal. `itemsFor` adds to each site's menu. */
export function Sites({
  customerId,
  itemsFor,
}: {
  customerId: string;
  itemsFor?: (site: Site) => MenuItem[];
}): ReactNode {
  const sites = useApi(customersApi.sites, { customerId });
  const removal = useRemoval({ update: customersApi.updateSite, remove: customersApi.removeSite });
  const [open, setOpen] = useState<{ id?: string }>();
  const menu = (site: Site): ReactNode => (
    <Menu
      label={`Actions for ${siteName(site)}`}
      items={[
        !site.archived && {
          label: 'New order here',
          icon: Plus,
          to: urlOf('/orders/new', { customerId, siteId: site.id }),
        },
        ...(itemsFor?.(site) ?? []),
        ...removal(site, siteName(site)),
      ]}
    />
  );
  return (
    <Section
      title="Sites"
      actions={
        <>
          <ExportButton list="sites" filter={{ customerId }} />
          <Button icon={Plus} title="Add site" onPress={() => setOpen({})} />
        </>
      }
    >
      <QueryView query={sites}>
        {(rows) => (
          <Table
            label="Sites"
            rows={archivedLast(rows)}
            onRowPress={setOpen}
            columns={[
              { title: 'Site', flex: 3, cell: (site) => dotted(site.label, site.address) },
              { title: 'Contact', flex: 2, muted: true, cell: contactOf },
              {
                title: 'Gate and placement',
                flex: 3,
                muted: true,
                cell: (site) => archivedBadge(site) ?? notesOf(site),
              },
            ]}
            phone={(site) => ({
              title: siteName(site),
              subtitle: dotted(site.label && site.address, contactOf(site), notesOf(site)),
              trailing: archivedBadge(site),
            })}
            actions={menu}
            empty={<Text muted>No sites yet. Add the places where containers go.</Text>}
          />
        )}
      </QueryView>
      {open && (
        <SiteDialog
          customerId={customerId}
          site={sites.data?.find(({ id }) => id === open.id)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Section>
  );
}
