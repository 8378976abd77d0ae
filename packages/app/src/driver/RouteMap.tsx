import { isOpen } from '@haulyard/core/driver/changes';
import type { Day } from '@haulyard/core/driver/day';
import type { ReactNode } from 'react';
import { useMe } from '../api';
import { type MapMarker, MapView } from '../maps';
import { go } from '../navigation';
import { STATUS_TONES } from '../orders/StatusBadge';
import { useStore } from '../store';
import { position } from './share-location';

export function RouteMap({ day: { stops, legs, loads } }: { day: Day }): ReactNode {
  const { yard } = useMe().company;
  const here = useStore(position);
  const unfinished = [...stops.filter(isOpen), ...loads].map(({ id }) => id);
  const tips = legs.filter(({ facilityId, orderId }) => facilityId && unfinished.includes(orderId!));
  const markers = stops.map((stop, at): MapMarker => ({
    id: stop.id,
    kind: 'stop',
    point: stop.site,
    label: String(at + 1),
    caption: stop.customerName,
    tone: STATUS_TONES[stop.status],
  }));
  for (const [id, leg] of new Map(tips.map((tip) => [tip.facilityId!, tip])))
    markers.push({ id, kind: 'facility', point: leg, caption: leg.task });
  if (yard) markers.push({ id: 'yard', kind: 'yard', point: yard, caption: 'Yard' });
  if (here)
    markers.push({
      id: 'here',
      kind: 'truck',
      point: here,
      heading: here.heading,
      tone: 'blue',
      caption: 'You',
    });
  return (
    <MapView
      label="Map of your stops"
      markers={markers}
      onMarkerPress={({ id, kind }) => kind === 'stop' && go(`/stops/${id}`)}
    />
  );
}
