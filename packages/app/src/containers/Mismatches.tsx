import { type ContainerMove, movesApi } from '@haulyard/core/containers/moves-api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useFormat } from '../api';
import type { Pages } from '../api/queries';
import { ChoiceField, FormDialog, useApiForm } from '../forms';
import { dotted } from '../records/lists';
import { Button, Details, Empty, QueryView, Table } from '../ui';
import { ContainerField } from './ContainerField';
import { moveText } from './whereabouts';

export function Mismatches({ mismatches }: { mismatches: Pages<typeof movesApi.mismatches> }): ReactNode {
  const format = useFormat();
  const [settling, setSettling] = useState<ContainerMove>();
  return (
    <>
      <QueryView query={mismatches}>
        {(rows) => (
          <Table
            fill
            label="Mismatches"
            rows={rows}
            more={mismatches}
            to={({ orderId, containerId }) => (orderId ? `/orders/${orderId}` : `/containers/${containerId}`)}
            columns={[
              { title: 'Number', width: 100, mono: true, cell: ({ code }) => code },
              { title: 'Reported', flex: 3, cell: moveText },
              { title: 'But', flex: 3, cell: ({ mismatch }) => mismatch },
              { title: 'By', flex: 1, muted: true, cell: ({ byName }) => byName },
              { title: 'When', width: 180, muted: true, cell: ({ at }) => format.dateTime(at) },
            ]}
            phone={(move) => ({ title: dotted(move.code, moveText(move)), subtitle: move.mismatch })}
            actionsWidth={72}
            actions={(move) => <Button size="small" title="Settle" onPress={() => setSettling(move)} />}
            empty={
              <Empty
                icon={CircleCheck}
                title="Nothing to settle"
                message="When a driver reports a number that disagrees with the records, it shows here."
              />
            }
          />
        )}
      </QueryView>
      {settling && <SettleDialog move={settling} onClose={() => setSettling(undefined)} />}
    </>
  );
}

export function SettleDialog({ move, onClose }: { move: ContainerMove; onClose: () => void }): ReactNode {
  const format = useFormat();
  const [right, setRight] = useState(true);
  const form = useApiForm(movesApi.settle, {
    values: { id: move.id, actualId: move.containerId },
    guard: false,
    done: 'Mismatch settled',
    onDone: onClose,
  });
  const answers = [
    { value: true, label: `It was ${move.code}` },
    { value: false, label: 'It was another' },
  ];
  const answer = (yes: boolean): void => {
    setRight(yes);
    form.set('actualId', yes ? move.containerId : null);
  };
  return (
    <FormDialog title={`Settle container ${move.code}`} form={form} submit="Settle" onClose={onClose}>
      <Details
        items={{
          Reported: moveText(move),
          By: dotted(move.byName, format.dateTime(move.at)),
          But: move.mismatch,
        }}
      />
      <ChoiceField
        label="Which container was it?"
        options={answers}
        value={right}
        onChange={answer}
        hint={
          right
            ? "The records already follow the driver's report."
            : 'The order, its rental and both containers are corrected.'
        }
      />
      {!right && (
        <ContainerField label="The right container" siteId={move.site?.id} {...form.field('actualId')} />
      )}
    </FormDialog>
  );
}
