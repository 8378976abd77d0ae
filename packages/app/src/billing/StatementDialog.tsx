import { receivablesApi, StatementRange } from '@haulyard/core/billing/receivables-api';
import { usualStatementPeriod } from '@haulyard/core/billing/schedule';
import type { ReactNode } from 'react';
import { call, useAction, useMe, useToday } from '../api';
import { saveFile } from '../files';
import { DateField, FormDialog, useForm } from '../forms';
import { Button, Columns } from '../ui';
import { useMailedToast } from './mailing';

export function StatementDialog({
  customerId,
  onClose,
}: {
  customerId: string;
  onClose: () => void;
}): ReactNode {
  const today = useToday();
  const isOffice = useMe().user.role !== 'customer';
  const send = useAction(receivablesApi.sendStatement, {
    done: useMailedToast('statement'),
    onDone: onClose,
  });
  const form = useForm(StatementRange, {
    values: { customerId, ...usualStatementPeriod(today) },
    guard: false,
    onSubmit: (range) =>
      saveFile(call(receivablesApi.statement, range), `Statement ${range.to}.pdf`).then(onClose),
  });
  const mail = (): void => {
    const { data } = StatementRange.safeParse(form.values);
    // Submitting a faulty range only shows what is wrong with it.
    if (data) void send.run(data);
    else form.submit();
  };
  return (
    <FormDialog
      title="Statement"
      form={form}
      submit="Download"
      footer={isOffice && <Button title="Mail it" loading={send.pending} onPress={mail} />}
      onClose={onClose}
    >
      <Columns min={140}>
        <DateField label="From" {...form.field('from')} />
        <DateField label="To" {...form.field('to')} />
      </Columns>
    </FormDialog>
  );
}
