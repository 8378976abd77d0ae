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
    ['tippingCost', 'Likely tipping', format.money, wide && now.tippingCost + then.tippingCost > 0],
    ['lateStops', 'Late', format.number, wide && now.lateStops + then.lateStops > 0],
  ];
  return (
    <Row wrap style={{ columnGap: wide ? 28 : 16, rowGap: 4 }}>
      {figures.map(([name, label, write, shown]) => {
        const same = write(then[name]) === write(now[name]);
        const less = then[name] < now[name];
        // A figure that only follows the number of stops is neither good news nor bad.
        const explained = name !== 'lateStops' && (less ? then.stops < now.stops : then.stops > now.stops);
        return (
          shown && (
            <Stack key={name} role="group" aria-label={label} gap={0}>
              <Text variant="caption" muted>
                {label}
              </Text>
              <Text weight="semibold" tone={same || explained ? undefined : less ? 'green' : 'amber'}>
                {write(then[name])}
              </Text>
              {now.stops > 0 && (
                <Text variant="caption" muted>
                  {same ? 'no change' : `was ${write(now[name])}`}
                </Text>
              )}
            </Stack>
          )
        );
      })}
    </Row>
  );
}
