import type { ReactNode } from 'react';
import { ErrorBoundary } from './ErrorBoundary';
import type { Extra } from './feature';
import { useSitemap } from './sitemap';

/** What features have put in one slot of the shell. */
export function Extras({ slot }: { slot: Extra['slot'] }): ReactNode {
  return useSitemap().extras.map(
    (extra, index) =>
      extra.slot === slot && (
        <ErrorBoundary key={index} quiet>
          <extra.component />
        </ErrorBoundary>
      ),
  );
}
