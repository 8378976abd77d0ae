import { containersApi, type ListedContainer } from '@haulyard/core/containers/api';
import { type ContainerMove, movesApi } from '@haulyard/core/containers/moves-api';
import { rentalsApi } from '@haulyard/core/rentals/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat, usePages } from '../api';
import { History } from '../audit/History';
import { printDownload } from '../files';
import { MapView } from '../maps';
import { useParams } from '../navigation';
import { dotted, PagedRows } from '../records/lists';
import { archivedBadge, RecordActions, RecordPage } from '../records/RecordPage';
import { SensorSection } from '../sensors/SensorSection';
import { Button, Details, Link, ListRow, Page, Section } from '../ui';
import { CorrectPlaceDialog, EditContainerDialog } from './ContainerDialogs';
import { SettleDialog } from './Mismatches';
import { containerBadge, moveText, placeText } from './whereabouts';

export function ContainerScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  return (
    <RecordPage noun="Container" query={useApi(containersApi.get, { id })}>
      {(container) => <ContainerPage container={container} />}
    </RecordPage>
  );
}

function ContainerPage({ container }: { container: ListedContainer }): ReactNode {
  const { id, code, site, siteId, movedAt } = container;
  const format = useFormat();
  const moves = usePages(movesApi.list, { id, limit: 10 });
  const rental = useApi(rentalsApi.list, siteId ? { siteId } : null).data?.items.find(
    ({ containerId }) => containerId === id,
  );
  const [dialog, setDialog] = useState<'edit' | 'move' | ContainerMove>();
  const close = (): void => setDialog(undefined);
  const print = {
    label: 'Print its label',
    icon: QrCode,
    onPress: () => void printDownload(containersApi.labels, { ids: [id] }, 'container-label.pdf'),
  };
  return (
    <Page
      title={`Container ${code}`}
      badge={archivedBadge(container)}
      actions={
        <RecordActions
          api={containersApi}
          record={container}
          name={code}
          items={[print]}
          onEdit={() => setDialog('edit')}
        />
      }
    >
      {site && (
        <MapView
          height={160}
          focus={site}
          markers={[{ id, kind: 'container', tone: 'violet', point: site }]}
        />
      )}
      <Details
        items={{
          Status: containerBadge(container),
          Size: `${container.size} yd`,
          Where: placeText(container),
          Customer: site && <Link to={`/customers/${site.customerId}`}>{site.customerName}</Link>,
          Rental: rental?.startedOn && (
            <Link to={`/rentals/${rental.id}`}>Out since {format.date(rental.startedOn)}</Link>
          ),
          'Last moved': movedAt && format.dateTime(movedAt),
          Notes: container.notes,
        }}
      />
      <SensorSection containerId={id} />
      <Section
        title="Moves"
        actions={<Button icon={MapPin} title="Change status" onPress={() => setDialog('move')} />}
      >
        <PagedRows pages={moves} empty="It hasn't left the yard yet.">
          {(move) => (
            <ListRow
              key={move.id}
              to={move.orderId ? `/orders/${move.orderId}` : undefined}
              title={moveText(move)}
              subtitle={dotted(format.dateTime(move.at), move.byName, !move.settledAt && move.mismatch)}
              actions={
                move.mismatch && !move.settledAt ? (
                  <Button size="small" title="Settle" onPress={() => setDialog(move)} />
                ) : null
              }
            />
          )}
        </PagedRows>
      </Section>
      <History recordId={id} />
      {dialog === 'edit' && <EditContainerDialog container={container} onClose={close} />}
      {dialog === 'move' && <CorrectPlaceDialog container={container} onClose={close} />}
      {typeof dialog === 'object' && <SettleDialog move={dialog} onClose={close} />}
    </Page>
  );
}
