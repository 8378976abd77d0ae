import { ACCOUNTING_SCREEN, accountingApi, type SyncProblem } from '@haulyard/core/accounting/api';
import { type ReactNode, useState } from 'react';
import { useAction, useMe } from '../api';
import { Button, Row } from '../ui';
import { MatchDialog } from './MatchDialog';

const QUESTIONS = {
  resend: {
    title: 'Send it again?',
    message: "Haulyard's version replaces whatever QuickBooks has.",
    action: 'Send again',
  },
  byHand: {
    title: 'Have you recorded this in QuickBooks?',
    message: 'Haulyard then stops syncing this record, and later changes to it are yours to enter.',
    action: 'I recorded it there',
  },
};

/** Retry, and whatever else settles this problem. */
export function Fixes({
  problem: { fix, recordId, customerId, customerName },
}: {
  problem: SyncProblem;
}): ReactNode {
  const isAdmin = useMe().user.role === 'admin';
  const [matching, setMatching] = useState(false);
  const retry = useAction(accountingApi.retry);
  return (
    <Row wrap>
      {fix === 'customer' && (
        <Button size="small" title="Choose a name or match" onPress={() => setMatching(true)} />
      )}
      {fix === 'setUp' && isAdmin && (
        <Button size="small" title="Open the set-up" to={`${ACCOUNTING_SCREEN}?tab=set-up`} />
      )}
      {(fix === 'resend' || fix === 'byHand') && (
        <Button
          size="small"
          title={QUESTIONS[fix].action}
          onPress={() => void retry.run({ recordId, how: fix }, { confirm: QUESTIONS[fix] })}
        />
      )}
      <Button
        size="small"
        title="Retry"
        loading={retry.pending}
        onPress={() => void retry.run({ recordId })}
      />
      {matching && <MatchDialog id={customerId} name={customerName} onClose={() => setMatching(false)} />}
    </Row>
  );
}
