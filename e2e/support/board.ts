import { expect, type Locator, type Page } from '@playwright/test';

/** A truck's lane by its name, or "Unassigned". */
export const lane = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export const card = (page: Page, text: string) => page.getByRole('group').getByRole('link', { name: text });

export async function expectRoute(page: Page, name: string, texts: string[]) {
  await expect(lane(page, name).getByRole('link')).toHaveText(texts.map((text) => new RegExp(text)));
}

/** A point within an element, by shares of its width and height. */
export async function within(element: Locator, across = 0.5, down = across) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width * across, y: y + height * down };
}

type Point = Awaited<ReturnType<typeof within>>;
export const before = (other: Locator) => within(other, 0.2);
export const endOf = (truck: Locator) => within(truck, 0.97, 0.9);

/** Leaves the mouse button down. */
export async function carry(what: Locator, to: Point) {
  const { mouse } = what.page();
  const from = await within(what);
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 4 });
}

export async function drag(what: Locator, to: Point) {
  await carry(what, to);
  await what.page().mouse.up();
}

export async function dragByFinger(what: Locator, to: Point) {
  const session = await what.page().context().newCDPSession(what.page());
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const from = await within(what);
  await touch('touchStart', from);
  await expect(what.locator('..')).toHaveCSS('opacity', '0.4');
  await touch('touchMove', { x: from.x, y: (from.y + to.y) / 2 });
  await touch('touchMove', to);
  await touch('touchEnd');
}
