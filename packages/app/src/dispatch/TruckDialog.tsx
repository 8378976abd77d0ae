import { count } from '@haulyard/core/company/format';
import { type BoardStop, type Lane, remaining } from '@haulyard/core/dispatch/board';
import Inbox from 'lucide-react-native/icons/inbox';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { Button, Dialog, Empty, List, ListRow, Text } from '../ui';
import { refusalOf } from './desk';

interface TruckDialogProps {
  lanes: readonly Lane[];
  stops: readonly Pick<BoardStop, 'id' | 'number' | 'size'>[];
  /** Null takes them off their trucks. */
  onPick: (truckId: string | null) => void;
  onClose: () => void;
}

export function TruckDialog({ lanes, stops, onPick, onClose }: TruckDialogProps): ReactNode {
  const pick = (truckId: string | null): void => {
    onClose();
    onPick(truckId);
  };
  const held = (lane: Lane): number =>
    remaining(lane.stops).filter((id) => stops.some((stop) => stop.id === id)).length;
  const what = stops.length === 1 ? `order ${stops[0]!.number}` : count(stops.length, 'stop');
  return (
    <Dialog title={`Assign ${what} to`} width={420} onClose={onClose}>
      {lanes.length === 0 ? (
        <Empty
          icon={Truck}
          title="No trucks — add a truck"
          action={<Button title="Add truck" to="/trucks?add=1" onPress={onClose} />}
        />
      ) : (
        <List>
          {lanes.map((lane) => {
            const obstacle = held(lane) === stops.length ? 'Already on this truck' : refusalOf(lane, stops);
            return (
              <ListRow
                key={lane.truckId}
                icon={Truck}
                title={
                  <Text weight="medium" muted={!!obstacle} lines={1}>
                    {lane.name}
                  </Text>
                }
                subtitle={obstacle ?? lane.driverName ?? 'No driver'}
                trailing={<Text muted>{remaining(lane.stops).length} to do</Text>}
                onPress={obstacle ? undefined : () => pick(lane.truckId)}
              />
            );
          })}
          {lanes.some(held) && <ListRow icon={Inbox} title="No truck" onPress={() => pick(null)} />}
        </List>
      )}
    </Dialog>
  );
}
