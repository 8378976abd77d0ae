import { type Ageing, overdueOf } from '@haulyard/core/billing/receivables';
import type { ReactNode } from 'react';
import { useFormat } from '../api';
import { Row, Stat } from '../ui';

export function Balance({ balance, ageing }: { balance: number; ageing: Ageing }): ReactNode {
  const { money } = useFormat();
  return (
    <Row wrap gap={32} style={{ rowGap: 8 }}>
      <Stat label={balance < 0 ? 'In credit' : 'Balance'} value={money(Math.abs(balance))} />
      {overdueOf(ageing) > 0 && <Stat label="Overdue" tone="red" value={money(overdueOf(ageing))} />}
    </Row>
  );
}
