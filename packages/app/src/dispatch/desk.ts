import { type BoardStop, cannotCarry, type Lane } from '@haulyard/core/dispatch/board';
import type { Spot } from '@haulyard/core/dispatch/moves';
import { createContext, use, useSyncExternalStore } from 'react';
import { createStore, type Store } from '../store';
import { createDragger, type Dragger } from './drag/dragger';

export type Question = { ask: 'truck' | 'date'; ids: readonly string[] } | { ask: 'driver'; truckId: string };

export type Move = (ids: readonly string[], spot: Spot) => void;

/** What the dispatcher is doing on the board. It is held in stores, so that a change redraws only the cards concerned. */
export interface Desk {
  selected: Store<readonly string[]>;
  /** The stop under the pointer, or picked on the map. Both the board and the map mark it. */
  marked: Store<string | null>;
  /** The truck whose route the map shows alone. */
  followed: Store<string | null>;
  question: Store<Question | null>;
  /** Set by the board on screen, since a move is made against what the dispatcher sees. */
  mover: Store<Move>;
  move: Move;
  dragger: Dragger;
}

export function createDesk(): Desk {
  const selected = createStore<readonly string[]>([]);
  const mover = createStore<Move>(() => {});
  const move: Move = (ids, spot) => mover.get()(ids, spot);
  return {
    selected,
    mover,
    move,
    marked: createStore<string | null>(null),
    followed: createStore<string | null>(null),
    question: createStore<Question | null>(null),
    dragger: createDragger(selected, move),
  };
}

export const DeskContext = createContext(createDesk());

export function useDesk(): Desk {
  return use(DeskContext);
}

/** Follows one fact about a store's value. */
export function useFact<Value>(store: Store<Value>, holds: (value: Value) => boolean): boolean {
  return useSyncExternalStore(store.subscribe, () => holds(store.get()));
}

export function refusalOf(lane: Lane, stops: readonly Pick<BoardStop, 'size'>[]): string | undefined {
  return stops.map((stop) => cannotCarry(lane, stop)).find((refusal) => refusal !== null);
}
