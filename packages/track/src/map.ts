import 'maplibre-gl/dist/maplibre-gl.css';
import type { Point } from '@haulyard/core/contract/fields';
import type { Tracking } from '@haulyard/core/tracking/api';
import { LngLatBounds, Map as MapLibre, Marker, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';

setWorkerUrl(workerUrl);

export type DrawMap = (site: Point, truck: Tracking['truck'], stale: boolean) => void;

function marker(className: string, label: string): Marker {
  const element = Object.assign(document.createElement('div'), { className });
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', label);
  return new Marker({ element });
}

/** Keeps the site and the truck in view, until the reader moves the map. */
export function openMap(container: HTMLElement): DrawMap {
  const map = new MapLibre({
    container,
    style: `/maps/style/${matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light'}`,
    dragRotate: false,
    maxPitch: 0,
    attributionControl: { compact: false },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  const markers = { site: marker('site', 'Your site'), truck: marker('truck', 'The truck') };
  let framed = false;
  let following = true;
  map.on('movestart', ({ originalEvent }) => (following &&= !originalEvent));

  return (site, truck, stale) => {
    markers.site.setLngLat(site).addTo(map);
    if (truck) {
      markers.truck
        .setLngLat(truck)
        .setRotation(truck.heading ?? 0)
        .addTo(map);
      markers.truck.getElement().classList.toggle('stale', stale);
      markers.truck.getElement().classList.toggle('adrift', stale || truck.heading === null);
    } else markers.truck.remove();
    const bounds = new LngLatBounds(site, site).extend(truck ?? site);
    if (following) map.fitBounds(bounds, { padding: 48, maxZoom: 15.5, animate: framed });
    framed = true;
  };
}
