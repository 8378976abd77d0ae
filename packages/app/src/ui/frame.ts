import { createContext, type ReactNode } from 'react';

/** What the navigator tells a Page about its place. */
export interface Frame {
  /** The screen is on top, so it names the browser's tab. */
  focused: boolean;
  panel: boolean;
  /** A tab bar below it already keeps clear of the home bar. */
  aboveTabs: boolean;
  onBack?: () => void;
  onClose?: () => void;
  accessory?: ReactNode;
  banner?: ReactNode;
}

export const FrameContext = createContext<Frame>({ focused: true, panel: false, aboveTabs: false });
