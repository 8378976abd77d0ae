import { allStops, type Board, isFinished, type Lane } from '@haulyard/core/dispatch/board';
import { lateOn, needsReview, needsTruckOn, type StopTest } from '@haulyard/core/dispatch/problems';
import { useMemo } from 'react';
import { useMe, useNow, useToday } from '../api';
import { usePositions } from '../fleet/usePositions';
import type { Tone } from '../ui';

export interface Problem {
  label: string;
  tone: Tone;
  count: number;
  /** The cards that show it. */
  test: StopTest;
}

export type Problems = Record<'unassigned' | 'late' | 'stale' | 'review', Problem>;

export function useProblems(board: Board | undefined, date: string): Problems {
  const { timezone } = useMe().company;
  const today = useToday();
  const now = useNow();
  const { positions } = usePositions();
  // A truck that is parked with nothing left to do is no problem, however old its last ping.
  const isSilent = ({ truckId, stops }: Lane): boolean =>
    date === today && !!positions.get(truckId)?.stale && !stops.every(isFinished);
  const silentIds = (board?.lanes ?? []).flatMap((lane) => (isSilent(lane) ? lane.truckId : [])).join();
  const isLate = useMemo(() => lateOn(date, timezone, now), [date, timezone, now]);

  return useMemo(() => {
    const stops = board ? allStops(board) : [];
    const silent = board?.lanes.filter(({ truckId }) => silentIds.includes(truckId)) ?? [];
    const stranded = new Set(silent.flatMap((lane) => lane.stops.map(({ id }) => id)));
    const problem = (label: string, tone: Tone, test: StopTest): Problem => ({
      label,
      tone,
      test,
      count: stops.filter(test).length,
    });
    return {
      unassigned: problem('Unassigned', 'amber', needsTruckOn(date)),
      late: problem('Late', 'red', isLate),
      stale: { ...problem('Stale', 'amber', ({ id }) => stranded.has(id)), count: silent.length },
      review: problem('Needs review', 'amber', needsReview),
    };
  }, [board, date, silentIds, isLate]);
}
