// Opens the phone's variant of every screen as each role, against the real server with the demo's data.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { session } from '../../packages/app/src/api/session';
import { ErrorBoundary, lastCrash } from '../../packages/app/src/navigation/ErrorBoundary';
import { currentPath, navigation } from '../../packages/app/src/navigation/go';
import { stateOf } from '../../packages/app/src/navigation/linking';
import { features } from '../../packages/app/src/navigation/registry';
import { createSitemap } from '../../packages/app/src/navigation/sitemap';
import { DEMO_USERS } from '../../packages/server/src/demo/people';
import { radio } from './hardware';
import { complaints, launchApp, signInAs, WINDOW } from './launch';

const SAMPLE_URLS: string[] = JSON.parse(process.env.SAMPLE_URLS);
const NO_RECORD = ['Not available', "Couldn't load this", "You're offline", 'Back to your route'];

// The library's own queries take longer than the rendering does.
const viewsWith = (match: (props) => unknown) => screen.container.queryAll(({ props }) => !!match(props));

/** An answer is drawn a moment after it comes, and may lead to another request. */
function loaded(name: string) {
  let quietLooks = 0;
  function look() {
    const busy = radio.requests > 0 || viewsWith((props) => props['aria-label'] === 'Loading').length > 0;
    quietLooks = busy ? 0 : quietLooks + 1;
    if (quietLooks < 4) throw new Error(`${name} is still loading`);
  }
  return waitFor(look, { interval: 2 });
}

async function faultsOf(name: string) {
  await loaded(name);
  // A chart is drawn only once it knows its width.
  const layout = { x: 0, y: 0, width: WINDOW.width, height: 200 };
  for (const { props } of viewsWith(({ onLayout }) => onLayout))
    await act(() => props.onLayout({ nativeEvent: { layout }, persist() {} }));
  const missing = viewsWith(({ children }) => NO_RECORD.includes(children)).map(
    ({ props }) => props.children,
  );
  const blank = viewsWith(({ role }) => role === 'heading').length === 0 ? ['It has no heading'] : [];
  return [...complaints.splice(0), ...missing, ...blank].map((fault) => `${name}: ${fault}`);
}

async function open(url: string) {
  const { routes } = stateOf(createSitemap(features, session.get().me), url);
  await act(() => navigation.resetRoot({ index: 0, routes: routes.slice(-1) }));
  const faults = await faultsOf(url);
  expect(currentPath.get()).toBe(url);
  for (let at = 1, tab; (tab = viewsWith(({ role }) => role === 'tab')[at]); at++) {
    await fireEvent.press(tab);
    faults.push(...(await faultsOf(`${url}, tab ${at + 1}`)));
  }
  return faults;
}

test('a screen with no record behind it is noticed', async () => {
  await signInAs();
  await launchApp();
  expect(await open('/book/nobody')).toContain('/book/nobody: Not available');
});

test('text outside a Text is noticed, even where a boundary hides it', async () => {
  await render(
    <ErrorBoundary quiet>
      <View>{0}</View>
    </ErrorBoundary>,
  );
  expect(complaints.splice(0).join()).toContain('within a <Text>');
  // Otherwise the next sign-in reports it to the server.
  lastCrash.set(null);
});

test.each(['nobody', ...DEMO_USERS.map(({ role }) => role)])(
  'every screen and each of its tabs renders with %s signed in',
  async (role) => {
    const user = DEMO_USERS.find((one) => one.role === role);
    await signInAs(user);
    await launchApp();
    const sitemap = createSitemap(features, session.get().me);

    const faults: string[] = [];
    for (const { path } of sitemap.screens.filter(({ roles }) => !user || roles !== 'anyone')) {
      const urls = path.includes(':')
        ? SAMPLE_URLS.filter((url) => sitemap.find(url)?.screen.path === path)
        : [path];
      if (urls.length === 0) faults.push(`${path}: It has no record in sample-urls.ts`);
      for (const url of urls) faults.push(...(await open(url)));
    }
    expect(faults).toEqual([]);
  },
);
