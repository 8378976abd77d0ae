import { count } from '@haulyard/core/company/format';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import { type ReactNode, use } from 'react';
import { useApi, useFormat } from '../api';
import { Text, useTheme } from '../ui';
import { PreviewContext } from './usePlanning';

/** On a card: what the proposal on show does with its stop. */
export function StopPreview({ id }: { id: string }): ReactNode {
  const preview = use(PreviewContext);
  if (!preview) return null;
  const planned = preview.stops.get(id);
  const from = preview.movedFrom.get(id);
  // A card says by itself that its customer is on credit hold.
  if (preview.board.unassigned.some((stop) => stop.id === id && stop.creditHold && !from)) return null;
  const warning = planned
    ? (planned.missesFacility && 'Facility closed by then') || (planned.offMap && 'Off the map')
    : preview.proposal.leftOut.find(({ orderId }) => orderId === id)?.reason;
  return (
    <>
      {planned?.facilityId && <FacilityName id={planned.facilityId} />}
      {from && (
        <Text variant="caption" weight="medium" tone="blue" lines={1}>
          From {from}
        </Text>
      )}
      {warning && (
        <Text variant="caption" tone="amber">
          {warning}
        </Text>
      )}
    </>
  );
}

function FacilityName({ id }: { id: string }): ReactNode {
  const facility = useApi(facilitiesApi.list, {}).data?.find((one) => one.id === id);
  return (
    facility && (
      <Text variant="caption" muted lines={1}>
        Tip at {facility.name}
      </Text>
    )
  );
}

/** In a lane's heading: the figures of its proposed route. */
export function LanePreview({ truckId }: { truckId: string }): ReactNode {
  const format = useFormat();
  const { wide } = useTheme();
  const route = use(PreviewContext)?.proposal.routes.find((one) => one.truckId === truckId)?.proposed;
  if (!route?.stops.length) return null;
  const { seconds, meters, yardTrips } = route.totals;
  const facts = [
    `${format.duration(seconds)} · ${format.distance(meters)}`,
    count(yardTrips, 'yard trip'),
    `Back at ${format.time(route.backAt)}`,
  ];
  return (
    <Text variant="caption" tone="blue" style={!wide && { marginTop: -8, marginBottom: 8 }}>
      {facts.join(wide ? '\n' : ' · ')}
    </Text>
  );
}
