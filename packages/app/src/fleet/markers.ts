import type { MapContainer, MapTruck, RouteLeg } from '@haulyard/core/fleet/map-api';
import { TRUCK_STATUS_NAMES, truckStatus } from '@haulyard/core/fleet/status';
import type { MapLine, MapMarker } from '../maps';
import { STATUS_TONES } from '../orders/StatusBadge';
import type { Tone } from '../ui';
import type { LivePosition } from './usePositions';

/** A truck's status, with "offline" told apart: gone silent, or never placed. */
export const STATES = {
  enRoute: { label: TRUCK_STATUS_NAMES.enRoute, tone: 'blue' },
  onSite: { label: TRUCK_STATUS_NAMES.onSite, tone: 'violet' },
  idle: { label: TRUCK_STATUS_NAMES.idle, tone: 'green' },
  stale: { label: 'Stale', tone: 'neutral' },
  unplaced: { label: 'No position', tone: 'neutral' },
} satisfies Record<string, { label: string; tone: Tone }>;
export type TruckState = keyof typeof STATES;

export interface LiveTruck extends MapTruck {
  position: LivePosition | undefined;
  state: TruckState;
}

export function liveTruck(truck: MapTruck, position: LivePosition | undefined, now: Date): LiveTruck {
  const status = truckStatus(position?.recordedAt, truck.stop?.status, now);
  return { ...truck, position, state: status !== 'offline' ? status : position ? 'stale' : 'unplaced' };
}

export function truckMarkers(trucks: readonly LiveTruck[], selectedId?: string): MapMarker[] {
  return trucks.flatMap(({ id, name, position, state }): MapMarker[] => {
    if (!position) return [];
    const { stale, heading } = position;
    return [
      {
        id,
        kind: 'truck',
        point: position,
        tone: STATES[state].tone,
        caption: stale ? `${name} · stale` : name,
        heading: stale ? null : heading,
        selected: id === selectedId,
      },
    ];
  });
}

/** One for each site, since two would hide each other. `containers` come fullest first, and the fullest stands for it. */
export function containerMarkers(containers: readonly MapContainer[], selectedId?: string): MapMarker[] {
  const bySite = new Map<string, MapContainer>();
  for (const one of containers)
    if (!bySite.has(one.siteId) || one.id === selectedId) bySite.set(one.siteId, one);
  return [...bySite.values()].map(({ id, code, fillPct, ready, offline, lat, lon }) => ({
    id,
    kind: 'container',
    point: { lat, lon },
    tone: fillPct === null || offline ? 'neutral' : ready ? 'amber' : undefined,
    label: fillPct === null ? undefined : `${fillPct}%`,
    caption: ready || id === selectedId ? code : undefined,
    selected: id === selectedId,
  }));
}

export function routeMarkers(legs: readonly RouteLeg[]): MapMarker[] {
  return legs.flatMap((leg, at): MapMarker[] => {
    const { order, kind } = leg;
    if (kind === 'yard' || kind === 'facility') return [{ id: `leg ${at}`, kind, point: leg }];
    if (!order) return [];
    const label = String(order.sequence);
    return [{ id: order.id, kind: 'stop', point: leg, label, tone: STATUS_TONES[order.status] }];
  });
}

export function routeLines(legs: readonly RouteLeg[]): MapLine[] {
  return legs.map(({ line, source }, at) => ({
    id: `leg ${at}`,
    path: line,
    tone: 'blue',
    dashed: source === 'straightLine',
    faint: at > 0,
  }));
}
