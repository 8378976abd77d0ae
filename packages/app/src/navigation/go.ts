import {
  CommonActions,
  createNavigationContainerRef,
  type ParamListBase,
  StackActions,
  TabActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from '../store';
import { leaveSafely } from '../ui/ask';
import { isTopLevel, NOT_FOUND, type Sitemap, TABS } from './sitemap';
import type { Params } from './urls';

export const navigation = createNavigationContainerRef<ParamListBase>();
/** The open URL, without its query. */
export const currentPath = createStore('/');

/** `wanted` is the link that opened the app, kept until a sign-in or a server's address makes it reachable. */
export const launch: { over: boolean; wanted?: string } = { over: false };

let sitemap: Sitemap | undefined;

export function navigateWithin(next: Sitemap): void {
  sitemap = next;
}

/** Opens a URL of the app. `replace` takes the present screen's place, as a saved record does its form's. */
export function go(url: string, { replace = false } = {}): void {
  if (!sitemap || !navigation.isReady()) return;
  const destination = sitemap.find(url === '/' ? sitemap.home : url) ?? sitemap.find(NOT_FOUND);
  if (!destination) return;
  const { screen, params } = destination;
  const { routes } = navigation.getRootState()!;
  const top = routes.at(-1)?.name;

  const open = (): void => {
    if (!screen.entry?.tab) {
      const inPlace =
        top !== TABS && (replace || (top === screen.path && (!!screen.panel || isTopLevel(screen))));
      navigation.dispatch((inPlace ? StackActions.replace : StackActions.push)(screen.path, params));
    } else if (top === TABS) {
      navigation.dispatch(TabActions.jumpTo(screen.path, params));
    } else {
      // A browser's Back returns to wherever you were; a phone keeps one set of tabs at the bottom of its stack.
      const action =
        Platform.OS !== 'web' ? StackActions.popTo : replace ? StackActions.replace : StackActions.push;
      navigation.dispatch(action(TABS, { screen: screen.path, params }));
    }
  };
  if (isTopLevel(screen)) leaveSafely(undefined, open);
  else open();
}

export function goBack(): void {
  if (navigation.canGoBack()) navigation.dispatch(CommonActions.goBack());
  else go('/', { replace: true });
}

export function useCurrentPath(): string {
  return useStore(currentPath);
}

/** The values of this screen's `:names` and of its query. */
export function useParams<Shape extends Params = Params>(): Shape {
  return (useRoute().params ?? {}) as Shape;
}

/** Changes this screen's query in place, so that a filter survives a reload. Undefined removes a value. */
export function useSetParams(): (params: Params) => void {
  const screen = useNavigation();
  return useCallback((params) => screen.dispatch(CommonActions.setParams(params)), [screen]);
}
