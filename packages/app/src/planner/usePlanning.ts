import { type Board, isFinished } from '@haulyard/core/dispatch/board';
import { type Plan, plannerApi } from '@haulyard/core/planner/api';
import {
  orderIdsOf,
  type Proposal,
  proposedStops,
  type TimedStop,
  withProposal,
} from '@haulyard/core/planner/proposal';
import { createContext, useMemo } from 'react';
import { useApi } from '../api';

/** A proposal, as the board shows it in place of what is saved. */
export interface Preview {
  board: Board;
  proposal: Proposal;
  stops: Map<string, TimedStop>;
  /** For each stop that would leave a truck, that truck's name. Among routes that have stops, a new one is marked too. */
  movedFrom: Map<string, string>;
}

export const PreviewContext = createContext<Preview | null>(null);

export interface Planning {
  plan: Plan | null;
  undoableId: string | null;
  preview: Preview | null;
  hasStops: boolean;
}

/** In case the WebSocket is down. */
const ASK_EVERY_MS = 1500;

export function isRunning(plan: Plan | null | undefined): boolean {
  return plan?.status === 'measuring' || plan?.status === 'searching';
}

export function usePlanning(date: string, saved: Board | undefined): Planning {
  const { plan = null, undoableId = null } =
    useApi(plannerApi.current, { date }, { persist: false }).data ?? {};
  useApi(plannerApi.current, isRunning(plan) ? { date } : null, {
    persist: false,
    refetchInterval: ASK_EVERY_MS,
  });
  const proposal = plan?.status === 'proposed' && plan.proposal?.improves ? plan.proposal : null;
  const preview = useMemo(() => (saved && proposal ? previewOf(saved, proposal) : null), [saved, proposal]);
  const hasStops =
    !!saved && ![saved.unassigned, ...saved.lanes.map(({ stops }) => stops)].flat().every(isFinished);
  return { plan, undoableId, preview, hasStops };
}

function previewOf(saved: Board, proposal: Proposal): Preview {
  const stops = proposedStops(proposal);
  const movedFrom = new Map<string, string>();
  if (proposal.routes.some(({ was }) => was.length > 0))
    for (const { id } of saved.unassigned) if (stops.has(id)) movedFrom.set(id, 'Unassigned');
  for (const { truckId, present, proposed } of proposal.routes) {
    const staying = orderIdsOf(proposed);
    const name = saved.lanes.find((lane) => lane.truckId === truckId)?.name;
    for (const id of orderIdsOf(present)) if (name && !staying.includes(id)) movedFrom.set(id, name);
  }
  return { board: withProposal(saved, proposal), proposal, stops, movedFrom };
}
