import type { Me } from '@haulyard/core/accounts/api';
import { createContext, use } from 'react';
import { type Entry, type Extra, type Feature, GROUPS, type Screen } from './feature';
import { matchUrl, type Params, urlOf } from './urls';

export const TABS = 'tabs';
export const NOT_FOUND = '/not-found';

export type Listed = Screen & { entry: Entry };

export interface Destination {
  screen: Screen;
  params: Params;
}

/** The screens that one user may open. */
export interface Sitemap {
  screens: Screen[];
  listed: Listed[];
  tabs: Listed[];
  extras: Extra[];
  home: string;
  find(url: string): Destination | undefined;
  named(routeName: string): Screen | undefined;
  /** `url`'s screen, after those that lie beneath it when it is opened by a link. */
  trail(url: string): Destination[];
}

/** Reached straight from the sidebar or the tabs, so that nothing lies beneath it on a wide window. */
export function isTopLevel({ entry }: Screen): boolean {
  return !!entry && (!!entry.tab || GROUPS.some((group) => group === entry.place));
}

export function isBare({ roles }: Screen): boolean {
  return roles === 'anyone' || roles === 'signedOut';
}

function mayOpen({ roles }: Screen, me: Me | undefined): boolean {
  if (roles === 'anyone') return true;
  if (roles === 'signedOut') return !me;
  return !!me && (roles === 'operator' ? me.operator : roles.includes(me.user.role));
}

export function createSitemap(features: Feature[], me: Me | undefined): Sitemap {
  const wildcards = ({ path }: Screen): number => path.split(':').length;
  const screens = features
    .flatMap((feature) => feature.screens)
    .filter((screen) => mayOpen(screen, me))
    .sort((a, b) => wildcards(a) - wildcards(b));
  const listed = screens
    .filter((screen): screen is Listed => !!screen.entry)
    .sort((a, b) => a.entry.order - b.entry.order);
  const tabs = listed.filter(({ entry }) => entry.tab);
  const home = me ? (tabs[0]?.path ?? '/account') : '/sign-in';

  function find(url: string): Destination | undefined {
    for (const screen of screens) {
      const params = matchUrl(screen.path, url);
      if (params) return { screen, params };
    }
    return undefined;
  }

  function beneath({ screen, params }: Destination): Destination | undefined {
    if (screen.entry?.tab || isBare(screen) || screen.path === home) return undefined;
    const parts = urlOf(screen.path, params).split('?')[0]!.split('/');
    const starts = parts.slice(2).map((_, index) => parts.slice(0, -1 - index).join('/'));
    const place = screen.entry?.place;
    const index = place === 'Settings' || place === 'Integrations' ? `/${place.toLowerCase()}` : undefined;
    const declared = screen.parent && urlOf(screen.parent, params).split('?')[0];
    return [declared, index, ...starts, '/more', home]
      .map((url) => (url ? find(url) : undefined))
      .find(Boolean);
  }

  const trailOf = (destination: Destination | undefined): Destination[] =>
    destination ? [...trailOf(beneath(destination)), destination] : [];

  return {
    screens,
    listed,
    tabs,
    home,
    extras: features
      .flatMap((feature) => feature.extras ?? [])
      .filter(({ roles }) => me && roles.includes(me.user.role)),
    find,
    named: (routeName) => screens.find((screen) => screen.path === routeName),
    trail: (url) => trailOf(find(url)),
  };
}

export const SitemapContext = createContext<Sitemap>(createSitemap([], undefined));

export function useSitemap(): Sitemap {
  return use(SitemapContext);
}
