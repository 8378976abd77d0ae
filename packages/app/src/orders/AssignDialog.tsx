import { dispatchApi } from '@haulyard/core/dispatch/api';
import { changesFor } from '@haulyard/core/dispatch/moves';
import { type Order, ordersApi } from '@haulyard/core/orders/api';
import { isUnderWay } from '@haulyard/core/planner/legs';
import type { ReactNode } from 'react';
import { call, useApi, useToday } from '../api';
import { TruckDialog } from '../dispatch/TruckDialog';
import { confirmTakingOff } from '../dispatch/useMoves';
import { Dialog, QueryView, toast, toastError } from '../ui';

/** Puts one order on a truck from outside the board. One from an earlier day moves to today. */
export function AssignDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const today = useToday();
  const leftOver = order.requestedDate < today;
  const date = leftOver ? today : order.requestedDate;
  const query = useApi(dispatchApi.board, { date });
  const board = query.data;
  if (!board)
    return (
      <Dialog title={`Assign order ${order.number} to`} width={420} onClose={onClose}>
        <QueryView query={query}>{() => null}</QueryView>
      </Dialog>
    );

  const assign = async (truckId: string | null): Promise<void> => {
    const orderIds = [order.id];
    if (isUnderWay(order) && !(await confirmTakingOff(order))) return;
    if (leftOver) await call(ordersApi.schedule, { orderIds, requestedDate: date });
    if (truckId) await call(dispatchApi.assign, { orderIds, truckId });
    else
      await call(dispatchApi.setRoutes, {
        date,
        routes: changesFor(board, orderIds, { truckId, beforeId: null }),
      });
    const lane = board.lanes.find((one) => one.truckId === truckId);
    toast(`Order ${order.number} ${lane ? `assigned to ${lane.name}` : 'unassigned'}`);
  };
  return (
    <TruckDialog
      lanes={board.lanes}
      stops={[order]}
      onPick={(truckId) => void assign(truckId).catch(toastError)}
      onClose={onClose}
    />
  );
}
