import { type ProposedRoute, sumTotals, type Totals } from '@haulyard/core/planner/proposal';
import type { ReactNode } from 'react';
import { useFormat } from '../api';
import { Row, Stack, Text, useTheme } from '../ui';

/** The proposal's figures, each over the present plan's. */
export function Comparison({ routes }: { routes: ProposedRoute[] }): ReactNode {
  const format = useFormat();
  const { wide } = useTheme();
  const now = sumTotals(routes.map(({ present }) => present.totals));
  const then = sumTotals(routes.map(({ proposed }) => proposed.totals));
  const figures: [keyof Totals, string, (value: number) => string, boolean][] = [
    ['stops', 'Stops', format.number, true],
    ['seconds', 'Truck time', format.duration, true],
    ['meters', 'Distance', format.distance, true],
    ['yardTrips', 'Yard trips', format.number, true],
    ['tippingCost', 'Tipping, about', format.money, now.tippingCost + then.tippingCost > 0],
    ['lateStops', 'Late', format.number, now.lateStops + then.lateStops > 0],
  ];
  return (
    <Row wrap style={{ columnGap: wide ? 28 : 16, rowGap: 4 }}>
      {figures.map(([name, label, write, shown]) => {
        const same = write(then[name]) === write(now[name]);
        // More stops take more time, so only like is judged against like.
        const judged = !same && (now.stops === then.stops || name === 'lateStops');
        return (
          shown && (
            <Stack key={name} role="group" aria-label={label} gap={0}>
              <Text variant="caption" muted>
                {label}
              </Text>
              <Text weight="semibold" tone={!judged ? undefined : then[name] < now[name] ? 'green' : 'amber'}>
                {write(then[name])}
              </Text>
              <Text variant="caption" muted>
                {same ? 'no change' : `was ${write(now[name])}`}
              </Text>
            </Stack>
          )
        );
      })}
    </Row>
  );
}
