import type { ReactNode } from 'react';

/** Draws its children over the whole app. On a phone they already are: it is the last child of the root. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  return children;
}
