import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FrameContext } from './frame';
import { Page, type PageProps } from './Page';
import { PANEL_WIDTH } from './theme';
import { makeStyles } from './ThemeProvider';

/** Lies over the right of its parent when wide, and over all of it on a phone. */
export function PanelSurface({
  width = PANEL_WIDTH,
  whole,
  children,
}: {
  width?: number;
  whole?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={whole ? StyleSheet.absoluteFill : [styles.panel, { width }]}>{children}</View>;
}

/** A panel that belongs to one page. A record with a URL is declared with `panel: true` instead. */
export function SidePanel({
  onClose,
  width,
  ...page
}: PageProps & { onClose: () => void; width?: number }): ReactNode {
  return (
    <PanelSurface width={width}>
      <FrameContext value={{ focused: false, panel: true, aboveTabs: true, onClose }}>
        <Page {...page} />
      </FrameContext>
    </PanelSurface>
  );
}

const useStyles = makeStyles(({ colors, shadow, wide }) => ({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    backgroundColor: colors.surface,
    ...(wide ? { borderLeftWidth: 1, borderColor: colors.line, boxShadow: shadow } : { minWidth: '100%' }),
  },
}));
