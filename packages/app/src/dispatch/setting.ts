import type { Format } from '@haulyard/core/company/format';
import { createContext, use } from 'react';

/** What every card needs to know, and seldom changes. */
export interface Setting {
  date: string;
  today: string;
  format: Format;
  locked: boolean;
  /** On a phone a card takes the whole width. */
  cardWidth: number | undefined;
}

export const SettingContext = createContext<Setting | null>(null);

export function useSetting(): Setting {
  return use(SettingContext)!;
}
