import { count } from '@haulyard/core/company/format';
import { importsApi, type WaitingSite } from '@haulyard/core/imports/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useAction, useMe, usePages } from '../api';
import { FormDialog, useApiForm } from '../forms';
import { AddressField, MapView } from '../maps';
import { Button, Empty, Menu, Page, QueryView, Table } from '../ui';

const workAt = ({ containers, orders }: WaitingSite): string =>
  [containers && count(containers, 'container'), orders && count(orders, 'order')].filter(Boolean).join(', ');

export function PinsScreen(): ReactNode {
  const sites = usePages(importsApi.waitingSites, {});
  const [pinning, setPinning] = useState<WaitingSite>();
  const findAgain = useAction(importsApi.findAgain, {
    done: 'Searching. Addresses that are found leave this list.',
  });
  const drop = useAction(importsApi.dropSite, {
    confirm: {
      title: 'Give up this address?',
      message: 'Its orders are not made, and its containers go to the yard.',
      action: 'Give up',
      danger: true,
    },
  });
  return (
    <Page
      fill
      title="Addresses to pin"
      subtitle="Imported, but not found on the map"
      actions={
        <Button title="Search again" loading={findAgain.pending} onPress={() => void findAgain.run({})} />
      }
    >
      <QueryView query={sites}>
        {(rows) => (
          <Table
            fill
            label="Addresses to pin"
            rows={rows}
            more={sites}
            onRowPress={setPinning}
            columns={[
              { title: 'Address', flex: 2, cell: (site) => site.address },
              { title: 'Customer', cell: (site) => site.customerName },
              { title: 'Site name', muted: true, cell: (site) => site.label },
              { title: 'Waiting with it', cell: workAt },
            ]}
            phone={(site) => ({
              title: site.address,
              subtitle: [site.customerName, workAt(site)].filter(Boolean).join(' · '),
            })}
            actions={(site) => (
              <Menu
                items={[
                  { label: 'Drop its pin', onPress: () => setPinning(site) },
                  { label: 'Give up', danger: true, onPress: () => void drop.run({ id: site.id }) },
                ]}
              />
            )}
            empty={<Empty icon={MapPin} title="Every imported address has its pin" />}
          />
        )}
      </QueryView>
      {pinning && <PinSite site={pinning} onClose={() => setPinning(undefined)} />}
    </Page>
  );
}

function PinSite({ site, onClose }: { site: WaitingSite; onClose: () => void }): ReactNode {
  const { yard } = useMe().company;
  const form = useApiForm(importsApi.pin, {
    values: { id: site.id, place: { address: site.address } },
    done: 'Site added',
    onDone: onClose,
  });
  const { address, lat, lon } = form.values.place ?? {};
  const point = lat != null && lon != null ? { lat, lon } : null;
  return (
    <FormDialog
      title={`A site of ${site.customerName}`}
      width={720}
      form={form}
      submit="Save site"
      onClose={onClose}
    >
      <AddressField
        label="Address"
        hint="Correct the address, or press the map where the truck should go."
        {...form.field('place')}
      />
      <MapView
        height={340}
        fit={yard ? [yard] : []}
        focus={point}
        markers={point ? [{ id: 'pin', kind: 'stop', tone: 'blue', point, selected: true }] : []}
        onMapPress={(pin) => form.set('place', { address: address || site.address, ...pin })}
      />
    </FormDialog>
  );
}
