import type { Spot } from '@haulyard/core/dispatch/moves';
import type { ViewInstance } from 'react-native';
import { createStore, type Store } from '../../store';

export interface Pointer {
  x: number;
  y: number;
}

/** A part of the board that scrolls by itself: the unassigned strip, or the lanes. */
export interface Pane {
  view: ViewInstance;
  scrollBy(pixels: number): void;
}

/** What a platform's gesture tells the board. */
export interface DragHandlers {
  /** False where there is no card to lift. */
  canLift(at: Pointer): boolean;
  lift(at: Pointer): void;
  move(to: Pointer): void;
  end(dropped: boolean): void;
}

/** A finger rests this long before it lifts a card, so that a swipe still scrolls. */
export const HOLD_MS = 250;

export interface Dragger extends DragHandlers {
  drag: Store<{ ids: readonly string[]; over: Spot | null } | null>;
  pointer: Store<Pointer>;
  /** What is on screen adds itself to these, and is measured as the pointer moves. */
  panes: Map<'strip' | 'lanes', Pane>;
  lanes: Map<string, { view: ViewInstance }>;
  cards: Map<string, { view: ViewInstance; truckId: string | null }>;
}

const SCROLL_EDGE = 56;
const SCROLL_PIXELS_A_FRAME = 14;

function holds({ view }: { view: ViewInstance }, { x, y }: Pointer): boolean {
  const { left, right, top, bottom } = view.getBoundingClientRect();
  return x >= left && x < right && y >= top && y < bottom;
}

/** A ref that keeps a view in one of the dragger's lists for as long as it is on screen. */
export function listIn<Key, Entry extends { view: ViewInstance }>(
  list: Map<Key, Entry>,
  key: Key,
  rest: Omit<Entry, 'view'>,
): (view: ViewInstance | null) => void {
  let entry: Entry | undefined;
  return (view) => {
    if (view) list.set(key, (entry = { ...rest, view } as Entry));
    else if (list.get(key) === entry) list.delete(key);
  };
}

export function createDragger(
  selected: Store<readonly string[]>,
  onDrop: (ids: readonly string[], spot: Spot) => void,
): Dragger {
  const drag: Dragger['drag'] = createStore(null) as Dragger['drag'];
  const pointer = createStore({ x: 0, y: 0 });
  const panes: Dragger['panes'] = new Map();
  const lanes: Dragger['lanes'] = new Map();
  const cards: Dragger['cards'] = new Map();
  let frame = 0;

  const paneAt = (at: Pointer): 'strip' | 'lanes' | undefined =>
    [...panes].find(([, pane]) => holds(pane, at))?.[0];

  /** A card that has scrolled out of its pane may lie under the other pane, and does not count. */
  function cardAt(at: Pointer): string | undefined {
    const pane = paneAt(at);
    return [...cards].find(([, card]) => (card.truckId ? 'lanes' : 'strip') === pane && holds(card, at))?.[0];
  }

  function spotAt(at: Pointer): Spot | null {
    const pane = paneAt(at);
    if (pane === 'strip') return { truckId: null, beforeId: null };
    const [truckId, lane] = (pane && [...lanes].find(([, one]) => holds(one, at))) ?? [];
    if (!truckId || !lane) return null;
    const laneWidth = lane.view.getBoundingClientRect().width;
    const next = [...cards]
      .filter(([, card]) => card.truckId === truckId)
      .map(([id, { view }]) => ({ id, box: view.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .find(({ box: { top, bottom, left, width, height } }) =>
        width > laneWidth / 2
          ? at.y < top + height / 2
          : at.y < top - 8 || (at.y < bottom + 8 && at.x < left + width / 2),
      );
    return { truckId, beforeId: next?.id ?? null };
  }

  function move(to: Pointer): void {
    const now = drag.get();
    if (!now) return;
    pointer.set(to);
    const over = spotAt(to);
    if (over?.truckId !== now.over?.truckId || over?.beforeId !== now.over?.beforeId)
      drag.set({ ...now, over });
  }

  /** Waits a moment at an edge first, so that crossing it on the way to the other pane scrolls nothing. */
  function scrollAtEdges(framesAtEdge: number): void {
    const at = pointer.get();
    const pane = [...panes.values()].find((one) => holds(one, at));
    const { top = -Infinity, bottom = Infinity } = pane?.view.getBoundingClientRect() ?? {};
    const push = Math.min(0, at.y - top - SCROLL_EDGE) + Math.max(0, at.y - bottom + SCROLL_EDGE);
    if (push !== 0 && framesAtEdge > 12) {
      pane?.scrollBy((push / SCROLL_EDGE) * SCROLL_PIXELS_A_FRAME);
      move(at);
    }
    frame = requestAnimationFrame(() => scrollAtEdges(push === 0 ? 0 : framesAtEdge + 1));
  }

  return {
    drag,
    pointer,
    panes,
    lanes,
    cards,
    move,
    canLift: (at) => cardAt(at) !== undefined,
    lift(at) {
      const id = cardAt(at);
      if (!id) return;
      pointer.set(at);
      drag.set({ ids: selected.get().includes(id) ? selected.get() : [id], over: null });
      scrollAtEdges(0);
    },
    end(dropped) {
      const ended = drag.get();
      cancelAnimationFrame(frame);
      if (dropped && ended?.over) onDrop(ended.ids, ended.over);
      drag.set(null);
    },
  };
}
