import 'maplibre-gl/dist/maplibre-gl.css';
import './map.css';
import {
  type AddLayerObject,
  type GeoJSONSource,
  Map as MapLibre,
  type MapMouseEvent,
  NavigationControl,
  setWorkerUrl,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type CanvasProps, FIT_PADDING, type Shot } from './drawing';

setWorkerUrl(workerUrl);

/** How far from a marker's edge a press still counts, in pixels. */
const REACH = 8;

function move(map: MapLibre, shot: Shot, duration: number): void {
  if (shot.center) map.easeTo({ ...shot, duration });
  else
    map.fitBounds(shot.bounds, {
      padding: Math.min(FIT_PADDING, map.getContainer().clientHeight / 5),
      duration,
    });
}

function markerAt(map: MapLibre, { point: { x, y } }: MapMouseEvent): string | undefined {
  const within = (reach: number): string | undefined =>
    map.queryRenderedFeatures(
      [
        [x - reach, y - reach],
        [x + reach, y + reach],
      ],
      { layers: ['markers-disc'] },
    )[0]?.properties.id;
  return map.getLayer('markers-disc') && (within(1) ?? within(REACH));
}

export function MapCanvas({
  label,
  styleUrl,
  markers,
  lines,
  layers,
  shot,
  onMarkerPress,
  onMapPress,
  onFail,
}: CanvasProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const framed = useRef(false);
  const [map, setMap] = useState<MapLibre>();
  const fail = useEffectEvent(onFail);

  const press = useEffectEvent((event: MapMouseEvent) => {
    const id = onMarkerPress && markerAt(event.target, event);
    const { lng, lat } = event.lngLat.wrap();
    if (id) onMarkerPress(id);
    else onMapPress?.({ lon: lng, lat });
  });
  const hover = useEffectEvent((event: MapMouseEvent) => {
    const cursor =
      onMarkerPress && markerAt(event.target, event)
        ? 'pointer'
        : onMapPress && !onMarkerPress
          ? 'crosshair'
          : '';
    event.target.getCanvas().style.setProperty('cursor', cursor);
  });
  const furnish = useEffectEvent((loaded: MapLibre) => {
    loaded.getCanvas().setAttribute('aria-label', label);
    loaded
      .addSource('lines', { type: 'geojson', data: lines })
      .addSource('markers', { type: 'geojson', data: markers });
    for (const layer of [...layers.lines, ...layers.markers]) loaded.addLayer(layer as AddLayerObject);
    setMap(loaded);
  });

  useEffect(() => {
    let created: MapLibre;
    try {
      created = new MapLibre({
        container: container.current!,
        style: styleUrl,
        dragRotate: false,
        touchPitch: false,
        maxPitch: 0,
        fadeDuration: 0,
        attributionControl: { compact: false },
      });
    } catch {
      // No WebGL.
      return fail();
    }
    let styled = false;
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.addControl(new NavigationControl({ showCompass: false }), 'top-right');
    // Once there is a style, a tile that fails leaves only a gap.
    created.on('error', () => styled || fail());
    created.once('style.load', () => {
      styled = true;
      furnish(created);
    });
    created.on('click', (event) => press(event));
    created.on('mousemove', (event) => hover(event));
    return () => {
      setMap(undefined);
      created.remove();
    };
  }, [styleUrl]);

  useEffect(() => void map?.getSource<GeoJSONSource>('markers')?.setData(markers), [map, markers]);
  useEffect(() => void map?.getSource<GeoJSONSource>('lines')?.setData(lines), [map, lines]);
  useEffect(() => {
    if (!map || !shot) return;
    move(map, shot, framed.current ? 500 : 0);
    framed.current = true;
  }, [map, shot]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
