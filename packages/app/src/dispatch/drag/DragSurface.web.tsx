import { type ReactNode, useEffect, useRef } from 'react';
import { type DragHandlers, HOLD_MS } from './dragger';

/** How far a pointer may wander and still count as resting, in pixels. */
const SLACK = 6;

/** Follows one press. A mouse lifts the card by moving, and a finger by resting on it. */
function follow(press: PointerEvent, handlers: DragHandlers): () => void {
  const start = { x: press.clientX, y: press.clientY };
  const byMouse = press.pointerType === 'mouse';
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true, passive: false };
  const prevent = (event: Event): void => event.preventDefault();
  let lifted = false;

  function lift(): void {
    lifted = true;
    handlers.lift(start);
  }
  const hold = byMouse ? undefined : setTimeout(lift, HOLD_MS);

  function end(dropped: boolean): void {
    if (listening.signal.aborted) return;
    clearTimeout(hold);
    listening.abort();
    if (!lifted) return;
    handlers.end(dropped);
    // A card that is let go where it was lifted must not open.
    const swallow = (click: Event): void => (click.preventDefault(), click.stopPropagation());
    window.addEventListener('click', swallow, { capture: true, signal: AbortSignal.timeout(0) });
  }

  function move({ clientX: x, clientY: y }: PointerEvent): void {
    if (!lifted && Math.hypot(x - start.x, y - start.y) > SLACK) {
      if (byMouse) lift();
      else end(false);
    }
    if (lifted) handlers.move({ x, y });
  }

  window.addEventListener('pointermove', move, options);
  window.addEventListener('pointerup', () => end(true), options);
  window.addEventListener('pointercancel', () => end(false), options);
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && handlers.end(false), options);
  window.addEventListener('dragstart', prevent, options);
  window.addEventListener('contextmenu', byMouse ? () => end(false) : prevent, options);
  // On the card itself, which goes on getting the touch after it has scrolled away and left the page.
  press.target?.addEventListener('touchmove', (event) => lifted && prevent(event), options);
  return () => end(false);
}

/** The gesture library's browser build can either scroll or drag under a finger, and the board needs both. */
export function DragSurface({
  handlers,
  children,
}: {
  handlers: DragHandlers;
  children: ReactNode;
}): ReactNode {
  const surface = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    let cancel: (() => void) | undefined;
    const press = (event: PointerEvent): void => {
      cancel?.();
      if (event.button === 0 && handlers.canLift({ x: event.clientX, y: event.clientY }))
        cancel = follow(event, handlers);
    };
    surface.current?.addEventListener('pointerdown', press, options);
    // A browser lets a touch be kept from scrolling only where a listener was waiting before it began.
    surface.current?.addEventListener('touchmove', () => {}, options);
    return () => {
      cancel?.();
      listening.abort();
    };
  }, [handlers]);
  return (
    <div ref={surface} style={STYLE}>
      {children}
    </div>
  );
}

const STYLE = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minWidth: 0,
  minHeight: 0,
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTouchCallout: 'none',
} as const;
