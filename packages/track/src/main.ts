import type { PublicTracking } from '@haulyard/core/tracking/api';
import { drawInactive, drawOffline, drawOrder } from './page';

const UNDER_WAY_MS = 5000;
const OTHERWISE_MS = 20_000;
const TIMEOUT_MS = 10_000;

const slug = location.pathname.split('/').at(-1);
/** `skew` is how far the server's clock is ahead of the reader's. */
let last: { view: PublicTracking; skew: number } | undefined;
let timer: number | undefined;

async function refresh(): Promise<void> {
  const response = await fetch(`/api/track/${slug}`, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    () => null,
  );
  if (response?.status === 404) {
    last = undefined;
    return drawInactive();
  }
  const view = response?.ok ? ((await response.json().catch(() => null)) as PublicTracking | null) : null;
  if (view) last = { view, skew: Date.parse(view.now) - Date.now() };
  drawOffline(!view);
  // Drawn again without news too, so that an old position is seen to be old.
  if (last) drawOrder(last.view, new Date(Date.now() + last.skew));
  clearTimeout(timer);
  if (!document.hidden) timer = window.setTimeout(refresh, view && !view.site ? OTHERWISE_MS : UNDER_WAY_MS);
}

document.addEventListener('visibilitychange', () => document.hidden || void refresh());
void refresh();
