import { dispatchApi } from '@haulyard/core/dispatch/api';
import { allStops, type Board } from '@haulyard/core/dispatch/board';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useAction, useFormat } from '../api';
import { RescheduleDialog } from '../orders/RescheduleDialog';
import { useStore } from '../store';
import { Dialog, List, ListRow, Text } from '../ui';
import { useDesk } from './desk';
import { TruckDialog } from './TruckDialog';

/** Asks the desk's open question. */
export function BoardDialogs({ board }: { board: Board }): ReactNode {
  const desk = useDesk();
  const question = useStore(desk.question);
  const close = (): void => desk.question.set(null);
  if (!question) return null;
  if (question.ask === 'driver')
    return <DriverDialog board={board} truckId={question.truckId} onClose={close} />;

  const stops = allStops(board).filter(({ id }) => question.ids.includes(id));
  if (question.ask === 'date') return <RescheduleDialog orders={stops} onClose={close} />;
  return (
    <TruckDialog
      lanes={board.lanes}
      stops={stops}
      onPick={(truckId) => desk.move(question.ids, { truckId, beforeId: null })}
      onClose={close}
    />
  );
}

interface DriverDialogProps {
  board: Board;
  truckId: string;
  onClose: () => void;
}

function DriverDialog({ board: { date, lanes, drivers }, truckId, onClose }: DriverDialogProps): ReactNode {
  const format = useFormat();
  const setDriver = useAction(dispatchApi.setDriver, { done: 'Driver changed', onDone: onClose });
  const lane = lanes.find((one) => one.truckId === truckId);
  return (
    <Dialog title={`Driver of ${lane?.name ?? 'this truck'}`} width={420} onClose={onClose}>
      <Text muted>
        {drivers.length > 0
          ? `For ${format.date(date)} only. The truck's usual driver stays the same.`
          : 'There are no drivers yet. An admin can invite one under Users.'}
      </Text>
      <List>
        {[...drivers, { id: null, name: 'No driver' }].map(({ id, name }) => {
          const other = id && lanes.find((one) => one.driverId === id && one !== lane);
          return (
            <ListRow
              key={id}
              icon={id ? User : UserX}
              title={name}
              subtitle={other && `Leaves ${other.name} with no driver`}
              selected={id === lane?.driverId}
              onPress={() => void setDriver.run({ date, truckId, driverId: id })}
            />
          );
        })}
      </List>
    </Dialog>
  );
}
