import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as MapLibre,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type CanvasProps, FIT_PADDING } from './drawing';

const padding = { top: FIT_PADDING, right: FIT_PADDING, bottom: FIT_PADDING, left: FIT_PADDING };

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
  const camera = useRef<CameraRef>(null);
  const [first] = useState(shot);
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    if (!loaded || !shot || shot === first) return;
    if (shot.center) camera.current?.easeTo({ ...shot, duration: 500 });
    else camera.current?.fitBounds(shot.bounds, { padding, duration: 500 });
  }, [loaded, shot, first]);

  return (
    <MapLibre
      aria-label={label}
      mapStyle={styleUrl}
      style={{ flex: 1 }}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingMap={() => setLoaded(true)}
      onDidFailLoadingMap={onFail}
      onPress={({ nativeEvent: { lngLat } }) => onMapPress?.({ lon: lngLat[0], lat: lngLat[1] })}
    >
      <Camera ref={camera} initialViewState={first && { ...first, padding }} />
      <GeoJSONSource id="lines" data={lines}>
        {layers.lines.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      <GeoJSONSource
        id="markers"
        data={markers}
        onPress={
          onMarkerPress &&
          ((event) => {
            event.stopPropagation();
            onMarkerPress(event.nativeEvent.features[0]?.properties?.id);
          })
        }
      >
        {layers.markers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    </MapLibre>
  );
}
