import { fleetApi, type TruckPosition } from '@haulyard/core/fleet/api';
import { isStale } from '@haulyard/core/fleet/staleness';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useApi, useLive, useNow } from '../api';

/** However many pings come, a screen draws at most this often. The first after a lull is drawn at once. */
const REDRAW_MS = 500;

export interface LivePosition extends TruckPosition {
  stale: boolean;
}

export function newer<Position extends { recordedAt: string }>(
  one: Position,
  other?: Position | null,
): Position {
  return other && other.recordedAt > one.recordedAt ? other : one;
}

/** The positions that the socket has brought since the screen opened, by truck. */
export function useHeardPositions(): ReadonlyMap<string, TruckPosition> {
  const [shown, setShown] = useState(() => new Map<string, TruckPosition>());
  const heard = useRef({ positions: new Map<string, TruckPosition>(), undrawn: false });
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  useLive<TruckPosition[]>('fleet', (news) => {
    const { positions } = heard.current;
    for (const position of news)
      positions.set(position.truckId, newer(position, positions.get(position.truckId)));
    heard.current.undrawn = true;
    const draw = (): void => {
      pause.current = heard.current.undrawn ? setTimeout(draw, REDRAW_MS) : undefined;
      if (heard.current.undrawn) setShown(new Map(positions));
      heard.current.undrawn = false;
    };
    if (!pause.current) draw();
  });
  return shown;
}

/** For the office: each truck's latest position, live. It turns stale by the clock, with no word from the server. */
export function usePositions(): { positions: ReadonlyMap<string, LivePosition>; now: Date; loaded: boolean } {
  const fetched = useApi(fleetApi.positions, {}).data?.positions;
  const heard = useHeardPositions();
  const now = useNow(5000);
  const positions = useMemo(() => {
    const latest = new Map<string, LivePosition>();
    for (const position of [...(fetched ?? []), ...heard.values()]) {
      const live = { ...position, stale: isStale(position.recordedAt, now) };
      latest.set(position.truckId, newer(live, latest.get(position.truckId)));
    }
    return latest;
  }, [fetched, heard, now]);
  return { positions, now, loaded: fetched !== undefined };
}
