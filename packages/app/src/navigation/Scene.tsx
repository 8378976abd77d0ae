import {
  type NavigationProp,
  type ParamListBase,
  type RouteProp,
  StackActions,
  useIsFocused,
  useNavigationState,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { ConnectionBanner } from '../api/ConnectionBanner';
import { leaveSafely } from '../ui/ask';
import { type Frame, FrameContext } from '../ui/frame';
import { Loading } from '../ui/QueryView';
import { useTheme } from '../ui/ThemeProvider';
import { hasUnsaved, UnsavedScope } from '../ui/unsaved';
import { ErrorBoundary } from './ErrorBoundary';
import { Extras } from './Extras';
import { goBack } from './go';
import { isBare, isTopLevel, useSitemap } from './sitemap';
import { SHOWS_PANELS } from './Stack';

interface SceneProps {
  route: RouteProp<ParamListBase>;
  navigation: NavigationProp<ParamListBase>;
}

/** Draws a route's screen, and tells its Page how it is framed. */
export function Scene({ route, navigation }: SceneProps): ReactNode {
  const sitemap = useSitemap();
  const { wide } = useTheme();
  const focused = useIsFocused();
  const { routes, index } = useNavigationState((state) => state);
  const screen = sitemap.named(route.name)!;
  const tab = !!screen.entry?.tab;
  const content = useMemo(() => <screen.component fallback={<Loading />} />, [screen]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasUnsaved(route.key)) return;
        event.preventDefault();
        leaveSafely(route.key, () => navigation.dispatch(event.data.action));
      }),
    [navigation, route.key],
  );

  // A hidden tab would go on fetching, and a browser can afford to draw it again.
  if (tab && Platform.OS === 'web' && routes[index]?.key !== route.key) return null;

  const panel = wide && SHOWS_PANELS && !!screen.panel;
  const position = routes.findIndex(({ key }) => key === route.key);
  const page = routes.slice(0, position).findLastIndex(({ name }) => !sitemap.named(name)?.panel);
  const leadsBack = panel ? position - page > 1 : position > 0 && !tab && !(wide && isTopLevel(screen));
  const furnished = !panel && !isBare(screen);
  const frame: Frame = {
    focused,
    panel,
    aboveTabs: tab && !wide,
    onBack: leadsBack
      ? () =>
          navigation.dispatch({ ...StackActions.pop(routes.length - position), source: routes.at(-1)?.key })
      : undefined,
    onClose: panel
      ? () => (page < 0 ? goBack() : navigation.dispatch(StackActions.pop(position - page)))
      : undefined,
    accessory: furnished && <Extras slot="header" />,
    banner: furnished && (
      <>
        <ConnectionBanner />
        <Extras slot="banner" />
      </>
    ),
  };
  return (
    <FrameContext value={frame}>
      <UnsavedScope value={route.key}>
        <ErrorBoundary>{content}</ErrorBoundary>
      </UnsavedScope>
    </FrameContext>
  );
}
