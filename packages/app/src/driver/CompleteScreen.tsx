import { invalid } from '@haulyard/core/contract/errors';
import { driverApi, stopCommands } from '@haulyard/core/driver/api';
import type { Stop } from '@haulyard/core/driver/day';
import { jobName, SERVICE_STEPS } from '@haulyard/core/orders/service';
import { Completion } from '@haulyard/core/stops/report';
import type { ReactNode } from 'react';
import { useApi, useMe } from '../api';
import { Form, SelectField, SubmitButton, TextField } from '../forms';
import { go } from '../navigation';
import { usePending } from '../outbox';
import { PhotosField } from '../outbox/PhotosField';
import { useKeptForm } from '../outbox/useKeptForm';
import { confirmedWeight } from '../tickets/TicketFields';
import { confirm, optionsOf, Page, toast } from '../ui';
import { BigChoice } from './BigChoice';
import { CodeField } from './CodeField';
import { record } from './commands';
import { ExtrasField } from './ExtrasField';
import { WithStop } from './FromDay';
import { ScaleFields, useBlankTicket } from './ScaleFields';
import { SignatureField } from './SignatureField';
import { StopPage } from './StopScreen';
import { useSteady } from './useSteady';

const TIPPED = optionsOf({ later: 'Not tipped yet', now: 'I have the scale ticket' });

export function CompleteScreen(): ReactNode {
  return <WithStop hold>{(stop) => <CompletePage stop={stop} />}</WithStop>;
}

/** A container with no number that can be read must not hold the driver up. */
async function checkNumber(field: 'droppedCode' | 'collectedCode', report: Completion): Promise<void> {
  const question = {
    title: `No number for the container you ${field === 'droppedCode' ? 'dropped' : 'collected'}?`,
    message: "Without it, the office won't know where that container is.",
    action: 'It has no number',
    cancel: 'Enter it',
  };
  if (!report[field] && !(await confirm(question))) throw invalid(field, 'Scan, pick or type its number');
}

/** The containers of a size that are free to drop, less those that this phone has dropped since it last heard. */
function useFreeCodes(size: number): string[] {
  const { data, dataUpdatedAt } = useApi(driverApi.choices, {});
  const dropped = usePending(stopCommands.complete, dataUpdatedAt).map(({ input }) => input.droppedCode);
  return (data?.containers ?? [])
    .filter((one) => one.size === size && !dropped.includes(one.code))
    .map(({ code }) => code);
}

function CompletePage({ stop }: { stop: Stop }): ReactNode {
  const { numbersContainers, materials, tonUnit } = useMe().company;
  const free = useFreeCodes(stop.size);
  const steady = useSteady('complete');
  const blankTicket = useBlankTicket(stop);
  const { drops, collects } = SERVICE_STEPS[stop.serviceType];
  const expected =
    stop.containerCode ?? (collects && stop.codesOnSite.length === 1 ? stop.codesOnSite[0] : null);

  const form = useKeptForm(`complete ${stop.id}`, Completion, {
    values: {
      droppedCode: collects ? null : expected,
      collectedCode: collects ? expected : null,
      material: stop.material,
      photoIds: [],
      // This container has been over the scale by the time that it is back.
      ticket: stop.serviceType === 'dumpAndReturn' ? blankTicket : null,
    },
    async onSubmit(report) {
      const { droppedCode, collectedCode, photoIds = [], signatureId } = Completion.parse(report);
      if (droppedCode && droppedCode === collectedCode)
        throw invalid('droppedCode', 'This is the one that you collected');
      if (numbersContainers && drops) await checkNumber('droppedCode', report);
      if (numbersContainers && collects) await checkNumber('collectedCode', report);
      const ticket = report.ticket && (await confirmedWeight(report.ticket, tonUnit));
      await record('complete', stop, { ...report, ticket }, [...photoIds, signatureId, ticket?.photoId]);
      toast('Stop completed');
      go('/route', { replace: true });
    },
  });
  if (stop.status === 'completed' && !form.dirty) return <StopPage stop={stop} />;

  return (
    <Page
      narrow
      title={jobName(stop)}
      subtitle={stop.customerName}
      footer={<SubmitButton form={form} size="driver" title="Complete stop" disabled={!steady} />}
    >
      <Form form={form}>
        {numbersContainers && drops && (
          <CodeField label="Container dropped" codes={free} {...form.field('droppedCode')} />
        )}
        {numbersContainers && collects && (
          <CodeField label="Container collected" codes={stop.codesOnSite} {...form.field('collectedCode')} />
        )}
        <PhotosField label="Photos" {...form.field('photoIds')} />
        {collects && (
          <>
            <SelectField
              label="Material"
              options={optionsOf(materials)}
              valueLabel={stop.material}
              {...form.field('material')}
            />

            <BigChoice
              label="Weight"
              options={TIPPED}
              value={form.values.ticket ? 'now' : 'later'}
              onChange={(when) =>
                form.set('ticket', when === 'now' ? (form.values.ticket ?? blankTicket) : null)
              }
            />

            {form.values.ticket && <ScaleFields form={form} />}
          </>
        )}
        <ExtrasField {...form.field('extras')} />
        <SignatureField {...form.field('signatureId')} />
        <TextField label="Note for the office" optional multiline {...form.field('notes')} />
      </Form>
    </Page>
  );
}
