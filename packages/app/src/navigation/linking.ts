import type { InitialState, LinkingOptions, ParamListBase } from '@react-navigation/native';
import { NOT_FOUND, type Sitemap, TABS } from './sitemap';
import { type Params, urlOf } from './urls';

type State = NonNullable<ReturnType<NonNullable<LinkingOptions<ParamListBase>['getStateFromPath']>>>;

/** The stack that shows `url`, with what lies beneath it. */
export function stateOf(sitemap: Sitemap, url: string): State {
  const trail = [url, /^\/?(\?|$)|^\/sign-(in|up)/.test(url) ? sitemap.home : NOT_FOUND, sitemap.home]
    .map(sitemap.trail)
    .find((found) => found.length > 0);
  const routes = (trail ?? []).map(({ screen, params }) => {
    const route = { name: screen.path, params };
    return screen.entry?.tab ? { name: TABS, state: { routes: [route] } } : route;
  });
  return { routes };
}

export function urlOfState(sitemap: Sitemap, state: InitialState): string {
  const route = state.routes[state.index ?? state.routes.length - 1];
  if (!route) return sitemap.home;
  if (route.state) return urlOfState(sitemap, route.state);
  if (route.name !== TABS) return urlOf(route.name, route.params as Params);
  // The tabs have been asked for a screen, and have not mounted yet.
  const asked = route.params as { screen?: string; params?: Params } | undefined;
  return urlOf(asked?.screen ?? sitemap.home, asked?.params);
}
