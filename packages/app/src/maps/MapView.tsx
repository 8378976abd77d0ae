import { mapStylePath } from '@haulyard/core/maps/api';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useOnline, useSession } from '../api';
import { ErrorBoundary } from '../navigation/ErrorBoundary';
import { onDemand } from '../on-demand';
import { Button, Empty, RADIUS, useTheme } from '../ui';
import { drawLines, drawMarkers, frame, layersFor, type Shot, STREET_ZOOM } from './drawing';
import type { MapViewProps } from './map-types';

const MapCanvas = onDemand(async () => (await import('./MapCanvas')).MapCanvas);

/** The camera moves when asked to, and otherwise stays where the person put it. */
function useShot(props: MapViewProps): Shot | undefined {
  const { fitKey, focus } = props;
  const focusKey = focus ? `${focus.lon} ${focus.lat}` : undefined;
  const [last, setLast] = useState<{ shot?: Shot; fitted?: { key?: string }; focusKey?: string }>({});
  if (focusKey !== last.focusKey) {
    setLast(
      focus
        ? { shot: { center: [focus.lon, focus.lat], zoom: STREET_ZOOM }, fitted: { key: fitKey }, focusKey }
        : { ...last, focusKey },
    );
  } else if (!last.fitted || last.fitted.key !== fitKey) {
    const shot = frame(props);
    if (shot) setLast({ shot, fitted: { key: fitKey }, focusKey });
  }
  return last.shot;
}

export function MapView(props: MapViewProps): ReactNode {
  const { label = 'Map', markers, lines, onMarkerPress, onMapPress, height, style } = props;
  const theme = useTheme();
  const { server } = useSession();
  const online = useOnline();
  // A failure stands until the connection changes.
  const [failedWhile, setFailedWhile] = useState<{ online: boolean }>();
  const shot = useShot(props);
  const drawnMarkers = useMemo(() => drawMarkers(markers ?? [], theme), [markers, theme]);
  const drawnLines = useMemo(() => drawLines(lines ?? [], theme), [lines, theme]);
  const layers = useMemo(() => layersFor(theme), [theme]);

  const { line, ground } = theme.colors;
  const size = height ? { height, borderRadius: RADIUS, borderWidth: 1, borderColor: line } : { flex: 1 };
  const styleUrl = server + mapStylePath(theme.dark ? 'dark' : 'light');
  const pressMarker = (id: string): void => {
    const marker = markers?.find((one) => one.id === id);
    if (marker) onMarkerPress?.(marker);
  };
  return (
    <View style={[size, { overflow: 'hidden', backgroundColor: ground }, style]}>
      {failedWhile?.online === online ? (
        <Empty
          icon={height && height < 240 ? undefined : MapPinOff}
          title="The map isn't available"
          action={<Button title="Try again" onPress={() => setFailedWhile(undefined)} />}
        />
      ) : (
        <ErrorBoundary quiet>
          <MapCanvas
            key={styleUrl}
            {...{ label, styleUrl, layers, shot, onMapPress }}
            markers={drawnMarkers}
            lines={drawnLines}
            onMarkerPress={onMarkerPress && pressMarker}
            onFail={() => setFailedWhile({ online })}
          />
        </ErrorBoundary>
      )}
    </View>
  );
}
