import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Draws its children over the whole app, dialogs included. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div style={{ position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'none' }}>{children}</div>,
    document.body,
  );
}
