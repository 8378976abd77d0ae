// Opens the phone's variant of every screen as each role, against the real server with the demo's data.
import { format } from 'node:util';
import { accountsApi } from '@haulyard/core/accounts/api';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { call } from '../../packages/app/src/api/call';
import { session, setServer, startSession } from '../../packages/app/src/api/session';
import { App } from '../../packages/app/src/App';
import { currentPath, navigation } from '../../packages/app/src/navigation/go';
import { stateOf } from '../../packages/app/src/navigation/linking';
import { features } from '../../packages/app/src/navigation/registry';
import { createSitemap } from '../../packages/app/src/navigation/sitemap';

const PATIENCE = { timeout: 60_000, interval: 20 };
const NO_RECORD = /^(Not available|Couldn't load this|You're offline|Back to your route)$/;

// The cache's day-long timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

/** React logs every error that a boundary catches, text outside a Text among them. */
const complaints: string[] = [];
let requests = 0;

beforeAll(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  // A real server's news comes when it likes, and not within `act`.
  console.error = (...words) => void (/\bact\b/.test(words[0]) || complaints.push(format(...words)));
  const { fetch } = globalThis;
  globalThis.fetch = (...request) => (requests++, fetch(...request).finally(() => requests--));
});

/** What is wrong with the screen, once it has loaded. */
async function faultsOf(name: string) {
  await waitFor(() => {
    if (requests > 0 || screen.queryAllByLabelText('Loading').length > 0)
      throw new Error(`${name} is still loading`);
  }, PATIENCE);
  const missing = screen.queryAllByText(NO_RECORD).map(({ children }) => children.join(''));
  const blank = screen.queryAllByRole('heading').length === 0 ? ['It has no heading'] : [];
  return [...complaints.splice(0), ...missing, ...blank].map((fault) => `${name}: ${fault}`);
}

test.each(['nobody', 'admin', 'dispatcher', 'driver', 'customer'])(
  'every screen and each of its tabs renders with %s signed in',
  async (role) => {
    await setServer(process.env.DEMO_URL);
    const user = (await call(accountsApi.welcome, {})).demoUsers.find((one) => one.role === role);
    if (user) await startSession(await call(accountsApi.signIn, user));
    const sitemap = createSitemap(features, session.get().me);
    await render(<App />);
    await waitFor(() => expect(navigation.isReady()).toBe(true), PATIENCE);

    const faults: string[] = [];
    for (const { path } of sitemap.screens.filter(({ roles }) => !user || roles !== 'anyone')) {
      const samples = JSON.parse(process.env.SAMPLE_URLS).filter(
        (url) => sitemap.find(url)?.screen.path === path,
      );
      const urls = path.includes(':') ? samples : [path, ...samples];
      if (urls.length === 0) faults.push(`${path}: It has no record in sample-urls.ts`);
      for (const url of urls) {
        await act(() => navigation.resetRoot({ index: 0, routes: stateOf(sitemap, url).routes.slice(-1) }));
        faults.push(...(await faultsOf(url)));
        expect(currentPath.get()).toBe(url.split('?')[0]);
        for (let at = 1, tab; (tab = screen.queryAllByRole('tab')[at]); at++) {
          await fireEvent.press(tab);
          faults.push(...(await faultsOf(`${url}, tab ${at + 1}`)));
        }
      }
    }
    expect(faults).toEqual([]);
  },
  300_000,
);
