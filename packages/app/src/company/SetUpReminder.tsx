import { companyApi } from '@haulyard/core/company/api';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { Card, ProgressBar, Row, Text, Touchable } from '../ui';

/** Leads back to the checklist until it is done or hidden. */
export function SetUpReminder(): ReactNode {
  const checklist = useApi(companyApi.checklist, {}).data;
  const steps = Object.values(checklist?.done ?? {});
  const done = steps.filter(Boolean).length;
  if (checklist?.hidden || done === steps.length) return null;
  return (
    <Touchable fade to="/set-up">
      <Card padding={12} gap={8}>
        <Row justify="space-between">
          <Text weight="medium">Finish setting up</Text>
          <Text variant="caption" muted>
            {done} of {steps.length}
          </Text>
        </Row>
        <ProgressBar label="Set-up" value={done / steps.length} />
      </Card>
    </Touchable>
  );
}
