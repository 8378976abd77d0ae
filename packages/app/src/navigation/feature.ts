import type { Role } from '@haulyard/core/accounts/roles';
import type { ComponentType } from 'react';
import { type Awaiting, onDemand } from '../on-demand';
import type { IconType } from '../ui/Icon';

/** The sidebar's groups, in order, and then the two index pages. On a phone the groups are listed under More. */
export const GROUPS = ['Today', 'Work', 'Money', 'Company'] as const;
export type Place = (typeof GROUPS)[number] | 'Settings' | 'Integrations';

/** How a screen is offered in the menus. */
export interface Entry {
  label: string;
  icon: IconType;
  /** Low comes first. */
  order: number;
  place?: Place;
  /** Also a bottom tab on a phone. */
  tab?: boolean;
  /** One line, on the Settings and Integrations pages. */
  description?: string;
  /** A hook for the count beside the label. */
  useCount?: () => number | undefined;
}

export interface Screen {
  /** `/orders/:id`, or `/invite/:code?`. */
  path: string;
  /** `anyone` and `signedOut` screens are drawn without the sidebar or tabs. */
  roles: readonly Role[] | 'operator' | 'anyone' | 'signedOut';
  component: ComponentType<Awaiting>;
  /** When wide, a side panel over the page beneath. A number is its width. */
  panel?: boolean | number;
  /** The URL beneath it when it is opened by a link. By default, the longest start of its own that is a screen. */
  parent?: string;
  entry?: Entry;
}

export interface Extra {
  roles: readonly Role[];
  /**
   * - `root`: mounted for as long as the user is signed in, such as a sync runner.
   * - `header`: in every page's header. `banner`: under it.
   * - `sidebar`: at the top of the sidebar, and of More on a phone.
   */
  slot: 'root' | 'header' | 'banner' | 'sidebar';
  component: ComponentType;
}

export interface Feature {
  screens: Screen[];
  extras?: Extra[];
}

/** A module's named component, downloaded when it is first shown. */
export function load<Name extends string>(
  module: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  name: Name,
): ComponentType<Awaiting> {
  return onDemand<object>(async () => (await module())[name]);
}
