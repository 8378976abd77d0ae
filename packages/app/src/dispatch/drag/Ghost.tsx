import { count } from '@haulyard/core/company/format';
import { allStops, type Board } from '@haulyard/core/dispatch/board';
import { jobName } from '@haulyard/core/orders/service';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useStore } from '../../store';
import { makeStyles, RADIUS, Text, useTheme } from '../../ui';
import { refusalOf, useDesk } from '../desk';

/** What is being dragged, beside a mouse pointer or above a finger. */
export function Ghost({ board }: { board: Board }): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const { dragger } = useDesk();
  const [layer, setLayer] = useState<ViewInstance | null>(null);
  const drag = useStore(dragger.drag);
  const { x, y } = useStore(dragger.pointer);
  const stops = drag ? allStops(board).filter(({ id }) => drag.ids.includes(id)) : [];
  const [first] = stops;
  const lane = board.lanes.find(({ truckId }) => truckId === drag?.over?.truckId);
  const refusal = lane && refusalOf(lane, stops);
  const origin = first && layer?.getBoundingClientRect();
  const [right, down] = wide ? [12, 12] : [-90, -84];
  return (
    <View ref={setLayer} aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {origin && (
        <View
          style={[
            styles.ghost,
            { transform: [{ translateX: x - origin.left + right }, { translateY: y - origin.top + down }] },
          ]}
        >
          <Text weight="semibold">{stops.length > 1 ? count(stops.length, 'stop') : jobName(first)}</Text>
          <Text variant="caption" muted tone={refusal ? 'red' : undefined} lines={2}>
            {refusal ?? stops.map(({ customerName }) => customerName).join(', ')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadow, tones }) => ({
  layer: { pointerEvents: 'none' },
  ghost: {
    width: 180,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: tones.blue.text,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
}));
