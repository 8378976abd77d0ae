import { trucksApi } from '@haulyard/core/trucks/api';
import { type ReactNode, useState } from 'react';
import { useApi } from '../api';
import { History } from '../audit/History';
import { GpsDevices } from '../fleet/sources/GpsDevices';
import { urlOf, useParams } from '../navigation';
import { archivedBadge, oneOf, RecordActions, RecordPage } from '../records/RecordPage';
import { Details, Link, List, ListRow, Page, Text } from '../ui';
import { TruckDialog } from './TruckDialog';
import { useTruckFacts } from './useTruckFacts';

export function TruckScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  const query = oneOf(useApi(trucksApi.list, {}), id);
  const facts = useTruckFacts();
  const [editing, setEditing] = useState(false);
  return (
    <RecordPage noun="Truck" query={query}>
      {(truck) => (
        <Page
          title={truck.name}
          badge={archivedBadge(truck)}
          actions={
            <RecordActions api={trucksApi} record={truck} name={truck.name} onEdit={() => setEditing(true)} />
          }
        >
          <Details
            items={{
              Plate: truck.plate && <Text mono>{truck.plate}</Text>,
              'Usual driver': facts.driver(truck),
              Carries: facts.sizes(truck),
              Height: facts.height(truck),
              'Loaded weight': facts.weight(truck),
              Position: <Link to={`/fleet?truck=${id}`}>Show on the map</Link>,
            }}
          />
          <GpsDevices truckId={id} />
          <List>
            <ListRow title="Its orders" to={urlOf('/orders', { truckId: id })} />
            <ListRow title="Its inspections" to={urlOf('/inspections', { truckId: id })} />
          </List>
          <History recordId={id} />
          {editing && <TruckDialog truck={truck} onClose={() => setEditing(false)} />}
        </Page>
      )}
    </RecordPage>
  );
}
