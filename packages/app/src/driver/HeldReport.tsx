import { heldReportsApi } from '@haulyard/core/driver/api';
import type { StopResult } from '@haulyard/core/stops/report';
import type { ReactNode } from 'react';
import { useAction } from '../api';
import { Banner, Button, Row, Stack } from '../ui';

const DISMISS = {
  title: 'Dismiss this report?',
  message: "It stays in the order's history, and changes nothing. This can't be undone.",
  action: 'Dismiss report',
  danger: true,
};

/** Nothing, unless the report is held. */
export function HeldReportDecision({ report: { id, standing, outcome } }: { report: StopResult }): ReactNode {
  const settle = useAction(heldReportsApi.settle);
  if (standing !== 'held') return null;
  return (
    <Stack gap={8}>
      <Banner tone="amber" title="Sent after the order was cancelled or moved">
        {outcome === 'completed'
          ? 'Accepting it completes the order, moves its containers and bills it.'
          : 'Accepting it marks the order as failed, with any dry-run fee left for review.'}
      </Banner>
      <Row justify="flex-end">
        <Button
          title="Dismiss"
          disabled={settle.pending}
          onPress={() =>
            void settle.run({ id, decision: 'dismiss' }, { confirm: DISMISS, done: 'Report dismissed' })
          }
        />
        <Button
          kind="main"
          title="Accept report"
          disabled={settle.pending}
          onPress={() => void settle.run({ id, decision: 'accept' }, { done: 'Report accepted' })}
        />
      </Row>
    </Stack>
  );
}
