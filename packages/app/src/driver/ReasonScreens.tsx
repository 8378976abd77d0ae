import { optionalText } from '@haulyard/core/contract/fields';
import { isOpen } from '@haulyard/core/driver/changes';
import type { Stop } from '@haulyard/core/driver/day';
import { FAIL_REASONS, SKIP_REASONS } from '@haulyard/core/driver/reasons';
import { jobName } from '@haulyard/core/orders/service';
import { Failure } from '@haulyard/core/stops/report';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Form, SubmitButton, TextField } from '../forms';
import { go } from '../navigation';
import { PhotosField } from '../outbox/PhotosField';
import { useKeptForm } from '../outbox/useKeptForm';
import { optionsOf, Page, Text, toast } from '../ui';
import { BigChoice } from './BigChoice';
import { record } from './commands';
import { WithStop } from './FromDay';
import { StopPage } from './StopScreen';

const OTHER = 'Something else';

const Reason = Failure.pick({ photoIds: true })
  .extend({ choice: z.string().min(1, 'Choose a reason'), details: optionalText(250) })
  .refine(({ choice, details }) => choice !== OTHER || details, {
    path: ['details'],
    message: 'Say what happened',
  });

const WORDS = {
  skip: {
    action: 'Skip stop',
    lead: 'It goes back to dispatch, to be done later.',
    done: 'Stop handed back',
    reasons: SKIP_REASONS,
  },
  fail: {
    action: 'Fail stop',
    lead: "You went, and the job couldn't be done.",
    done: 'Stop marked as failed',
    reasons: FAIL_REASONS,
  },
};

export function SkipScreen(): ReactNode {
  return <WithStop>{(stop) => <ReasonPage verb="skip" stop={stop} />}</WithStop>;
}

export function FailScreen(): ReactNode {
  return <WithStop hold>{(stop) => <ReasonPage verb="fail" stop={stop} />}</WithStop>;
}

function ReasonPage({ verb, stop }: { verb: 'skip' | 'fail'; stop: Stop }): ReactNode {
  const { action, lead, done, reasons } = WORDS[verb];
  const form = useKeptForm(`${verb} ${stop.id}`, Reason, {
    values: { choice: '', details: '', photoIds: [] },
    async onSubmit({ choice, details, photoIds }) {
      const reason = [choice !== OTHER && choice, details.trim()].filter(Boolean).join(': ');
      if (verb === 'skip') await record(verb, stop, { reason });
      else await record(verb, stop, { failReason: reason, photoIds }, photoIds);
      toast(done);
      go('/route', { replace: true });
    },
  });
  if (!isOpen(stop)) return <StopPage stop={stop} />;
  return (
    <Page
      narrow
      title={action}
      subtitle={`${jobName(stop)} · ${stop.customerName}`}
      footer={<SubmitButton form={form} size="driver" title={action} />}
    >
      <Form form={form}>
        <Text variant="heading" weight="regular">
          {lead}
        </Text>
        <BigChoice label="Reason" options={optionsOf([...reasons, OTHER])} {...form.field('choice')} />
        <TextField
          label="Details"
          multiline
          optional={form.values.choice !== OTHER}
          {...form.field('details')}
        />
        {verb === 'fail' && (
          <PhotosField
            label="Photos"
            hint="A photo settles any question about the trip."
            {...form.field('photoIds')}
          />
        )}
      </Form>
    </Page>
  );
}
