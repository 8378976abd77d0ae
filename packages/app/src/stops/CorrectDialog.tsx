import type { Order } from '@haulyard/core/orders/api';
import { stopsApi } from '@haulyard/core/stops/api';
import type { StopResult } from '@haulyard/core/stops/report';
import type { ReactNode } from 'react';
import { ExtrasField } from '../driver/ExtrasField';
import { FormDialog, TextField } from '../forms';
import { useEditForm } from '../records/useEditForm';
import { Text } from '../ui';
import { ContainerCodes, PhotosField } from './ReportFields';

interface CorrectDialogProps {
  order: Order;
  report: StopResult;
  onClose: () => void;
}

export function CorrectDialog({ order, report, onClose }: CorrectDialogProps): ReactNode {
  const { droppedCode, collectedCode, extras, notes, photoIds } = report;
  const form = useEditForm(stopsApi.correct, {
    values: { id: order.id, version: order.version, droppedCode, collectedCode, extras, notes, photoIds },
    done: 'Report corrected',
    onDone: onClose,
  });
  return (
    <FormDialog
      title={`Correct the report of order ${order.number}`}
      submit="Save correction"
      {...{ form, onClose }}
    >
      {form.changedMeanwhile}
      <Text muted>The inventory and the charges follow. What it said before stays under Changes.</Text>
      <ContainerCodes
        order={order}
        dropped={form.field('droppedCode')}
        collected={form.field('collectedCode')}
      />
      <ExtrasField {...form.field('extras')} />
      <TextField label="Notes" optional multiline {...form.field('notes')} />
      <PhotosField orderId={order.id} {...form.field('photoIds')} />
    </FormDialog>
  );
}
