import { count } from '@haulyard/core/company/format';
import type { TrailPoint } from '@haulyard/core/fleet/api';
import { haltsIn } from '@haulyard/core/fleet/halts';
import type { LonLat } from '@haulyard/core/maps/api';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useFormat } from '../api';
import { type MapMarker, MapView } from '../maps';
import { Chip, Divider, IconButton, Row, Segmented, Stack, Text, useTheme } from '../ui';
import { Scrubber } from './Scrubber';
import { speedText } from './speed';

const FRAME_MS = 100;
const RATES = [30, 120, 600].map((value) => ({ value, label: `${value}×` }));

/** A day's positions, oldest first, played back on the map. */
export function Replay({ pings, meters }: { pings: TrailPoint[]; meters: number }): ReactNode {
  const format = useFormat();
  const { gutter } = useTheme();
  const times = useMemo(() => pings.map(({ recordedAt }) => Date.parse(recordedAt)), [pings]);
  const path = useMemo(() => pings.map(({ lon, lat }): LonLat => [lon, lat]), [pings]);
  const halts = useMemo(() => haltsIn(pings), [pings]);
  const [first, last] = [times[0]!, times.at(-1)!];

  const [moment, setMoment] = useState(first);
  const [rate, setRate] = useState(120);
  const [started, setStarted] = useState(false);
  const playing = started && moment < last;
  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(() => setMoment((at) => Math.min(last, at + FRAME_MS * rate)), FRAME_MS);
    return () => clearInterval(timer);
  }, [playing, rate, last]);
  function toggle(): void {
    if (moment >= last) setMoment(first);
    setStarted(!playing);
  }
  function seek(at: number): void {
    setStarted(false);
    setMoment(at);
  }

  const index = Math.max(
    0,
    times.findLastIndex((at) => at <= moment),
  );
  const here = pings[index]!;
  const clock = format.time(new Date(moment));
  const markers = halts.map((halt, at): MapMarker => ({
    id: halt.recordedAt,
    kind: 'stop',
    point: halt,
    label: String(at + 1),
    caption: format.duration(halt.seconds),
  }));
  return (
    <>
      <MapView
        label="Map of the truck's day"
        fit={pings}
        markers={[
          ...markers,
          { id: 'truck', kind: 'truck', tone: 'blue', point: here, heading: here.heading },
        ]}
        lines={[
          { id: 'ahead', path: path.slice(index), faint: true },
          { id: 'driven', path: path.slice(0, index + 1), tone: 'blue' },
        ]}
        onMarkerPress={({ id, kind }) => kind === 'stop' && seek(Date.parse(id))}
      />
      <Divider />
      <Stack gap={8} style={{ paddingHorizontal: gutter, paddingVertical: 12 }}>
        <Row gap={12}>
          <IconButton
            kind="main"
            icon={playing ? Pause : Play}
            label={playing ? 'Pause' : 'Play'}
            onPress={toggle}
          />
          <Stack grow gap={0}>
            <Text weight="semibold">{clock}</Text>
            <Text variant="caption" muted>
              {speedText(here.speedKph, format)}
            </Text>
          </Stack>
          <Segmented label="Speed" options={RATES} value={rate} onChange={setRate} />
        </Row>
        <Scrubber
          label="Time of day"
          value={(moment - first) / (last - first || 1)}
          valueText={clock}
          onChange={(share) => seek(first + share * (last - first))}
        />
        <ScrollView horizontal contentContainerStyle={{ gap: 8, alignItems: 'center' }}>
          <Text muted>
            {format.distance(meters)}, {count(halts.length, 'halt')}
          </Text>
          {halts.map(({ recordedAt, seconds }, at) => {
            const from = Date.parse(recordedAt);
            return (
              <Chip
                key={recordedAt}
                label={`${at + 1}. ${format.time(recordedAt)}, ${format.duration(seconds)}`}
                selected={moment >= from && moment <= from + seconds * 1000}
                onPress={() => seek(from)}
              />
            );
          })}
        </ScrollView>
      </Stack>
    </>
  );
}
