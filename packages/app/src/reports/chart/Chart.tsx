import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, RADIUS, Row, Stack, Text, useTheme } from '../../ui';
import { Cursor } from './Cursor';
import { useInks } from './inks';
import { Lines } from './Lines';
import { placeTicks, valueTicks } from './scales';

export interface Point {
  /** Null is a gap. */
  value: number | null;
  /** Worked out only for the few points that show them. */
  words: () => { tick: string; name: string; value: string };
}

interface ChartProps {
  label: string;
  current: Point[];
  before: Point[];
  /** The smallest span of the value axis. */
  least: number;
  tickOf: (value: number) => string;
}

const AXIS_WIDTH = 48;
const TICK_WIDTH = 72;
const TIP_WIDTH = 236;
const DOT = 9;

export function Chart({ label, current, before, least, tickOf }: ChartProps): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const inks = useInks();
  const [width, setWidth] = useState(0);
  const [pointed, setPointed] = useState<number | null>(null);
  const values = useMemo(
    () => ({
      current: current.map(({ value }) => value),
      before: before.slice(0, current.length).map(({ value }) => value),
    }),
    [current, before],
  );
  const height = wide ? 232 : 168;
  const ticks = valueTicks([...values.current, ...values.before], least);
  const [min, max] = [ticks[0]!, ticks.at(-1)!];
  const xOf = (place: number): number => (current.length > 1 ? place / (current.length - 1) : 0.5) * width;
  const yOf = (value: number): number => ((max - value) / (max - min)) * height;
  const index = pointed !== null && pointed < current.length ? pointed : null;
  const known = values.current.flatMap((value, place) => (value === null ? [] : place));
  const pointsAt = (place: number): (Point & { color: string })[] => [
    { ...current[place]!, color: inks.current },
    ...(before[place] ? [{ ...before[place], color: inks.before }] : []),
  ];
  const dots = (place: number): ReactNode =>
    pointsAt(place)
      .reverse()
      .map(
        ({ value, color }) =>
          value !== null && (
            <View
              key={color}
              style={[styles.dot, { left: xOf(place), top: yOf(value), backgroundColor: color }]}
            />
          ),
      );
  const tipLeft = (x: number): number =>
    x > width / 2 ? Math.max(-AXIS_WIDTH, x - TIP_WIDTH - 12) : Math.min(x + 12, width - TIP_WIDTH + 16);

  return (
    <View
      style={[styles.plot, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.rule, tick === 0 && styles.zero, { top: yOf(tick) }]}>
            <Text variant="caption" muted align="right" lines={1} style={styles.valueTick}>
              {known.length > 0 && tickOf(tick)}
            </Text>
          </View>
        ))}
        {placeTicks(current.length, width / (wide ? 80 : 64)).map((place) => (
          <Text
            key={place}
            variant="caption"
            muted
            align="center"
            style={[styles.placeTick, { left: xOf(place) }]}
          >
            {current[place]!.words().tick}
          </Text>
        ))}
        {width > 0 && known.length > 0 && <Lines {...{ ...values, min, max, width, height }} />}
        {known.length === 1 && dots(known[0]!)}
        {index !== null && (
          <>
            <View style={[styles.cursor, { left: xOf(index) }]} />
            {dots(index)}
            <Stack gap={4} style={[styles.tip, { left: tipLeft(xOf(index)) }]}>
              {pointsAt(index).map(({ words, color }) => (
                <Row key={color}>
                  <View style={[styles.swatch, { backgroundColor: color }]} />
                  <Text variant="caption" muted style={styles.tipName}>
                    {words().name}
                  </Text>
                  <Text variant="caption" weight="semibold">
                    {words().value}
                  </Text>
                </Row>
              ))}
            </Stack>
          </>
        )}
      </View>
      {known.length === 0 ? (
        <Text muted style={styles.nothing}>
          Nothing recorded in this period
        </Text>
      ) : (
        <Cursor
          {...{ label, width, index }}
          count={current.length}
          describe={(place) =>
            pointsAt(place)
              .map(({ words }) => `${words().name}: ${words().value}`)
              .join('. ')
          }
          onMove={setPointed}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow, dark }) => ({
  plot: {
    marginLeft: AXIS_WIDTH,
    marginRight: 16,
    marginTop: 12,
    marginBottom: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: dark ? colors.raised : colors.ground,
  },
  zero: { backgroundColor: colors.line },
  valueTick: { position: 'absolute', left: -AXIS_WIDTH - 12, width: AXIS_WIDTH + 4, top: -8 },
  placeTick: {
    position: 'absolute',
    top: '100%',
    marginTop: 8,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
  },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.fieldLine },
  dot: { position: 'absolute', width: DOT, height: DOT, margin: (1 - DOT) / 2, borderRadius: DOT },
  swatch: { width: 8, height: 8, borderRadius: 4 },
  tip: {
    position: 'absolute',
    top: -4,
    width: TIP_WIDTH,
    padding: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: dark ? colors.raised : colors.surface,
    boxShadow: shadow,
  },
  tipName: { flex: 1 },
  nothing: { paddingHorizontal: 12, backgroundColor: colors.surface },
}));
