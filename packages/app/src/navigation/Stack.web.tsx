import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { PanelSurface } from '../ui/SidePanel';
import { useTheme } from '../ui/ThemeProvider';
import { goBack } from './go';
import { isBare, isTopLevel, TABS, useSitemap } from './sitemap';

export const SHOWS_PANELS: boolean = true;

/**
 * Unlike the library's own, this stack leaves the page beside a panel usable. It follows the browser's history, which
 * only grows, so whatever lies beneath the last top-level screen is unmounted.
 */
function BrowserStack(props: { children: ReactNode }): ReactNode {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const sitemap = useSitemap();
  const { wide } = useTheme();
  const layers = state.routes.map(({ key, name }) => {
    const screen = sitemap.named(name);
    return {
      key,
      panel: wide && screen?.panel,
      base: name === TABS || (!!screen && (isTopLevel(screen) || isBare(screen))),
    };
  });
  const first = layers.findLastIndex(({ base }) => base);
  const page = layers.findLastIndex(({ panel }) => !panel);

  return (
    <NavigationContent>
      {layers.map(({ key, panel }, index) =>
        index < first ? null : (
          <Layer key={key} panel={panel} shown={index === page || index === layers.length - 1}>
            {descriptors[key]?.render()}
          </Layer>
        ),
      )}
    </NavigationContent>
  );
}

function Layer({
  panel,
  shown,
  children,
}: {
  panel?: boolean | number;
  shown: boolean;
  children: ReactNode;
}): ReactNode {
  const view = useRef<ViewInstance>(null);
  const open = !!panel && shown;
  useEffect(() => {
    if (!open) return;
    const element = view.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    if (!element.contains(opener)) element.focus();
    const closeOnEscape = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && !event.defaultPrevented && !document.querySelector('[aria-modal=true]'))
        goBack();
    };
    window.addEventListener('keydown', closeOnEscape);
    return () => {
      window.removeEventListener('keydown', closeOnEscape);
      if (document.activeElement === document.body) opener?.focus();
    };
  }, [open]);

  // The same elements either way, so that a form survives the window being resized.
  return (
    <View ref={view} tabIndex={-1} style={[StyleSheet.absoluteFill, styles.layer, !shown && styles.hidden]}>
      <PanelSurface whole={!panel} width={typeof panel === 'number' ? panel : undefined}>
        {children}
      </PanelSurface>
    </View>
  );
}

export const Stack = createNavigatorFactory(BrowserStack)() as ReturnType<typeof createNativeStackNavigator>;

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none', outlineWidth: 0 },
  hidden: { display: 'none' },
});
