import { telUrl } from '@haulyard/core/company/reach';
import type { PublicTracking } from '@haulyard/core/tracking/api';
import { LINK_INACTIVE } from '@haulyard/core/tracking/link';
import { type Step, wordingOf } from '@haulyard/core/tracking/wording';
import type { DrawMap } from './map';

const part = (id: string): HTMLElement => document.getElementById(id)!;

/** Leaves the same text alone, which a screen reader would otherwise read out again. */
function write(texts: Record<string, string>): void {
  for (const [id, text] of Object.entries(texts))
    if (part(id).textContent !== text) part(id).textContent = text;
}

function stepItem({ name, time, reached }: Step, at: number, steps: Step[]): HTMLElement {
  const item = document.createElement('li');
  item.textContent = `${name}\n${time}`;
  item.classList.toggle('reached', reached);
  if (reached && !steps[at + 1]?.reached) item.setAttribute('aria-current', 'step');
  return item;
}

let map: Promise<DrawMap | undefined> | undefined;

/** Without the map, for want of a connection or of WebGL, the words still give the answer. */
function loadMap(): Promise<DrawMap | undefined> {
  return import('./map')
    .then(({ openMap }) => openMap(part('map')))
    .catch(() => void (part('map').hidden = true));
}

export function drawOrder(view: PublicTracking, now: Date): void {
  const { company, site, truck } = view;
  const { headline, detail, tone, steps, age, stale } = wordingOf(view, now);
  document.title = `${headline} · ${company.name}`;
  document.body.style.setProperty('--tone', `var(--${tone})`);
  write({
    headline,
    detail,
    age,
    company: company.name,
    order: `Order ${view.number}`,
    job: `${view.job} at ${view.address}`,
    call: `Call ${company.phone}`,
  });
  part('steps').replaceChildren(...steps.map(stepItem));
  part('steps').hidden = view.status === 'cancelled';
  part('call').setAttribute('href', telUrl(company.phone));
  part('call').hidden = !company.phone;
  part('place').hidden = !site;
  if (site) void (map ??= loadMap()).then((draw) => draw?.(site, truck, stale));
}

export function drawInactive(): void {
  document.title = LINK_INACTIVE;
  write({
    headline: LINK_INACTIVE,
    detail: 'For news of your order, contact the company that sent it.',
    job: '',
    order: '',
  });
  for (const id of ['steps', 'place', 'offline']) part(id).hidden = true;
}

export function drawOffline(offline: boolean): void {
  part('offline').hidden = !offline;
}
