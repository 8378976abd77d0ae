import { count } from '@haulyard/core/company/format';
import { dispatchApi } from '@haulyard/core/dispatch/api';
import { allStops, type Board, type BoardStop } from '@haulyard/core/dispatch/board';
import { changesFor, reversed, type RouteChange, type Spot, withRoutes } from '@haulyard/core/dispatch/moves';
import { jobName } from '@haulyard/core/orders/service';
import { isUnderWay } from '@haulyard/core/planner/legs';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { call, queryKeyOf, refreshTopics } from '../api';
import { confirm, toast, toastError } from '../ui';
import { type Desk, refusalOf, useFact } from './desk';

function nameOf(stops: BoardStop[]): string {
  const [first] = stops;
  return stops.length === 1 ? `${jobName(first!)} for ${first!.customerName}` : count(stops.length, 'stop');
}

/**
 * Gives the board to draw, and carries out the desk's moves on it. A move shows at once and is saved behind the last.
 * While a card is in the air the board stands still, so that nothing shifts under the pointer.
 */
export function useMoves(desk: Desk, saved: Board): Board {
  const client = useQueryClient();
  const [unsaved, setUnsaved] = useState<RouteChange[][]>([]);
  const lastSave = useRef<Promise<unknown>>(Promise.resolve());
  const latest = useMemo(() => unsaved.reduce(withRoutes, saved), [saved, unsaved]);
  const dragging = useFact(desk.dragger.drag, (drag) => drag !== null);
  const [held, setHeld] = useState(latest);
  if (!dragging && held !== latest) setHeld(latest);
  const board = dragging ? held : latest;

  useEffect(() => {
    const { date } = board;

    function save(routes: RouteChange[], onSaved: () => void): void {
      setUnsaved((all) => [...all, routes]);
      lastSave.current = lastSave.current.then(async () => {
        try {
          await call(dispatchApi.setRoutes, { date, routes });
          const key = queryKeyOf(dispatchApi.board, { date });
          client.setQueryData<Board>(key, (before) => before && withRoutes(before, routes));
          onSaved();
        } catch (error) {
          toastError(error);
          refreshTopics(['orders']);
        }
        setUnsaved((all) => all.filter((other) => other !== routes));
      });
    }

    async function move(ids: readonly string[], spot: Spot): Promise<void> {
      const stops = allStops(board).filter(({ id }) => ids.includes(id));
      const lane = board.lanes.find(({ truckId }) => truckId === spot.truckId);
      const arriving = stops.filter((stop) => !lane?.stops.includes(stop));
      const refusal = lane && refusalOf(lane, arriving);
      if (refusal) throw new Error(refusal);
      const started = arriving.find((stop) => isUnderWay(stop) && stop.requestedDate === date);
      if (started && !(await confirmTakingOff(started))) return;
      if (desk.selected.get().includes(ids[0]!))
        desk.selected.set(desk.selected.get().filter((id) => !ids.includes(id)));

      const changes = changesFor(board, ids, spot);
      const outcome = !lane
        ? 'unassigned'
        : `${arriving.length > 0 ? 'assigned to' : 'moved on'} ${lane.name}`;
      const undo = { label: 'Undo', onPress: () => save(reversed(changes), () => toast('Undone')) };
      if (changes.length > 0) save(changes, () => toast(`${nameOf(stops)} ${outcome}`, { action: undo }));
    }

    desk.mover.set((ids, spot) => void move(ids, spot).catch(toastError));
  }, [board, client, desk]);
  return board;
}

export function confirmTakingOff({ number }: { number: number }): Promise<boolean> {
  return confirm({
    title: `The driver has started order ${number}`,
    message: 'It will leave their route, and has to be started again.',
    action: 'Take it off the truck',
  });
}
