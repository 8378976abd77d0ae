import type { SensorReading } from '@haulyard/core/sensors/api';
import { READY_PCT } from '@haulyard/core/sensors/fill';
import { type ReactNode, useState } from 'react';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import { useFormat } from '../api';
import { Row, Stack, Text, useTheme } from '../ui';

const HEIGHT = 104;
const yOf = (fillPct: number): number => HEIGHT - 2 - fillPct;

/** Two or more readings, oldest first, under the level at which a container is ready. */
export function FillChart({ readings }: { readings: readonly SensorReading[] }): ReactNode {
  const { colors, tones } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [first, last] = [readings[0]!, readings.at(-1)!];
  const elapsed = ({ recordedAt }: SensorReading): number =>
    Date.parse(recordedAt) - Date.parse(first.recordedAt);
  const points = readings
    .map((one) => `${(elapsed(one) / (elapsed(last) || 1)) * width},${yOf(one.fillPct)}`)
    .join(' ');
  return (
    <Stack
      gap={4}
      role="img"
      aria-label={`Fill history: from ${first.fillPct}% on ${format.date(first.recordedAt)} to ${last.fillPct}%`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Polygon points={`0,${HEIGHT} ${points} ${width},${HEIGHT}`} fill={tones.neutral.fill} />
        <Line
          x2={width}
          y1={yOf(READY_PCT)}
          y2={yOf(READY_PCT)}
          stroke={tones.amber.text}
          strokeDasharray="3 4"
        />
        <Polyline points={points} fill="none" stroke={colors.text} strokeWidth={1.5} strokeLinejoin="round" />
      </Svg>
      <Text variant="caption" tone="amber" style={{ position: 'absolute', top: -2 }}>
        Ready at {READY_PCT}%
      </Text>
      <Row justify="space-between">
        {[first, last].map(({ recordedAt }, at) => (
          <Text key={at} variant="caption" muted>
            {format.dateTime(recordedAt)}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
