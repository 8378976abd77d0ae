import { count } from '@haulyard/core/company/format';
import { isOpen } from '@haulyard/core/driver/changes';
import type { DriverTruck, Shift } from '@haulyard/core/driver/day';
import { inspectionsApi } from '@haulyard/core/inspections/api';
import {
  INSPECTION_NAMES,
  type InspectionKind,
  NewInspection,
  Part,
  PART_NAMES,
} from '@haulyard/core/inspections/inspection';
import type { ReactNode } from 'react';
import { newId, useFormat } from '../api';
import { BigChoice } from '../driver/BigChoice';
import { endShift } from '../driver/commands';
import { FromDay } from '../driver/FromDay';
import { useBigInput } from '../driver/useBigInput';
import { useDay } from '../driver/useDay';
import { Form, IntegerField, SubmitButton, TextField } from '../forms';
import { go, useParams } from '../navigation';
import { enqueue } from '../outbox';
import { PhotoField } from '../outbox/PhotosField';
import { useKeptForm } from '../outbox/useKeptForm';
import {
  Badge,
  Banner,
  Button,
  List,
  optionsOf,
  Page,
  Row,
  Stack,
  Text,
  toast,
  toastError,
  Touchable,
} from '../ui';
import { OpenDefects } from './OpenDefects';

const Findings = NewInspection.pick({ odometer: true, defects: true, safeToDrive: true });
const SAFETY = optionsOf({ true: 'Safe to drive', false: 'Not safe to drive' });

export function InspectScreen(): ReactNode {
  const kind = useParams().kind === 'post-trip' ? 'postTrip' : 'preTrip';
  return (
    <FromDay
      hold
      title="Inspection"
      missing="You're not on shift"
      find={({ shift, truck }) => shift && { shift, truck }}
    >
      {(found) => <Checklist kind={kind} {...found} />}
    </FromDay>
  );
}

function Checklist({
  kind,
  shift,
  truck,
}: {
  kind: InspectionKind;
  shift: Shift;
  truck?: DriverTruck;
}): ReactNode {
  const { usesMiles } = useFormat();
  const input = useBigInput();
  const ends = kind === 'postTrip';
  const title = `${INSPECTION_NAMES[kind]} inspection`;

  async function finish(): Promise<void> {
    if (ends) await endShift(shift);
    toast(ends ? 'Shift ended' : 'Inspection saved');
    go('/route', { replace: true });
  }

  const form = useKeptForm(`${kind} ${shift.id}`, Findings, {
    values: { odometer: null, defects: [] },
    prepare: (values) => (values.defects?.length ? values : { ...values, safeToDrive: true }),
    async onSubmit(findings) {
      await enqueue(
        inspectionsApi.record,
        { ...findings, kind, truckId: shift.truckId, at: new Date().toISOString() },
        {
          lane: `inspection ${newId()}`,
          label: title,
          photoIds: findings.defects.flatMap(({ photoId }) => photoId ?? []),
        },
      );
      await finish();
    },
  });
  const defects = form.values.defects ?? [];
  const footer = (
    <>
      <SubmitButton
        form={form}
        size="driver"
        title={
          ends
            ? 'Save and end shift'
            : defects.length > 0
              ? `Report ${count(defects.length, 'defect')}`
              : 'No defects found'
        }
      />
      {ends && defects.length === 0 && (
        <Button
          kind="quiet"
          title="End shift without an inspection"
          onPress={() => void finish().catch(toastError)}
        />
      )}
    </>
  );
  return (
    <Page narrow title={title} subtitle={truck?.name} footer={footer}>
      <Form form={form}>
        {ends && <Unfinished />}
        {truck && <OpenDefects truck={truck} />}
        <IntegerField
          label="Odometer"
          optional
          suffix={usesMiles ? 'mi' : 'km'}
          input={input}
          {...form.field('odometer')}
        />
        <Text variant="heading" weight="regular">
          Walk around the truck. Tap whatever is wrong.
        </Text>
        <List>
          {Part.options.map((part) => {
            const at = defects.findIndex((defect) => defect.part === part);
            const toggled =
              at < 0 ? [...defects, { part, note: '' }] : defects.filter((_, index) => index !== at);
            return (
              <Stack key={part} gap={0}>
                <Touchable
                  role="checkbox"
                  aria-checked={at >= 0}
                  aria-label={`Defect: ${PART_NAMES[part]}`}
                  onPress={() => form.set('defects', toggled)}
                >
                  <Row padding={16} justify="space-between">
                    <Text variant="heading" weight="medium">
                      {PART_NAMES[part]}
                    </Text>
                    {at < 0 ? <Badge tone="green" label="OK" /> : <Badge tone="red" label="Defect" />}
                  </Row>
                </Touchable>
                {at >= 0 && (
                  <Stack padding={16} style={{ paddingTop: 0 }}>
                    <TextField label="What is wrong?" multiline {...form.field(`defects[${at}].note`)} />
                    <PhotoField label="Photo" optional {...form.field(`defects[${at}].photoId`)} />
                  </Stack>
                )}
              </Stack>
            );
          })}
        </List>
        {defects.length > 0 && (
          <BigChoice
            label="Can the truck be driven?"
            options={SAFETY}
            value={String(form.values.safeToDrive)}
            onChange={(safe) => form.set('safeToDrive', safe === 'true')}
          />
        )}
      </Form>
    </Page>
  );
}

function Unfinished(): ReactNode {
  const { stops = [], loads = [] } = useDay().data ?? {};
  const open = stops.filter(isOpen).length;
  const left = [
    open > 0 && `${count(open, 'stop')} to do`,
    loads.length > 0 && `${count(loads.length, 'scale ticket')} to add`,
  ].filter(Boolean);
  return left.length > 0 && <Banner tone="amber">{`You still have ${left.join(' and ')}.`}</Banner>;
}
