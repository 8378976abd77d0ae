import type { OrderDetail } from '@haulyard/core/orders/api';
import { STATUS_NAMES } from '@haulyard/core/orders/lifecycle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useToday } from '../api';
import { makeStyles, Row, Stack, Text, useTheme } from '../ui';
import { STATUS_TONES } from './StatusBadge';

/** Every status that an order has had, oldest first. */
export function Timeline({ order: { events } }: { order: Pick<OrderDetail, 'events'> }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const format = useFormat();
  const today = useToday();
  return (
    <View role="list" aria-label="Timeline">
      {events.map(({ to, reason, byName, at }, index) => {
        const latest = index === events.length - 1;
        return (
          <Row key={index} role="listitem" gap={12} align="stretch">
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  (latest || to === 'failed') && { backgroundColor: tones[STATUS_TONES[to]].text },
                ]}
              />
              {!latest && <View style={styles.line} />}
            </View>
            <Stack gap={0} grow style={!latest && styles.spaced}>
              <Row justify="space-between">
                <Text weight="medium">{STATUS_NAMES[to]}</Text>
                <Text variant="caption" muted>
                  {format.day(at, today)}, {format.time(at)}
                </Text>
              </Row>
              {reason || byName ? (
                <Text variant="caption" muted>
                  {[reason, byName && `by ${byName}`].filter(Boolean).join(' · ')}
                </Text>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: { alignItems: 'center', paddingTop: 6 },
  dot: { width: 9, height: 9, borderRadius: 5, backgroundColor: colors.fieldLine },
  line: { flex: 1, width: 1, marginBottom: -6, backgroundColor: colors.line },
  spaced: { paddingBottom: 10 },
}));
