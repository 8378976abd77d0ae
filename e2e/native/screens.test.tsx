// Opens the phone's variant of every screen as each role, against the real server with the demo's data.
import { accountsApi } from '@haulyard/core/accounts/api';
import { timeoutManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { call } from '../../packages/app/src/api/call';
import { session, setServer, startSession } from '../../packages/app/src/api/session';
import { App } from '../../packages/app/src/App';
import { lastCrash } from '../../packages/app/src/navigation/ErrorBoundary';
import { currentPath, navigation } from '../../packages/app/src/navigation/go';
import { stateOf } from '../../packages/app/src/navigation/linking';
import { features } from '../../packages/app/src/navigation/registry';
import { createSitemap } from '../../packages/app/src/navigation/sitemap';
import { sampleUrl } from '../support/sample-urls';

const PATIENCE = { timeout: 60_000, interval: 20 };

// The cache's day-long timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

test.each(['nobody', 'admin', 'driver', 'customer'])(
  'every screen renders with %s signed in',
  async (role) => {
    await setServer(process.env.DEMO_URL);
    const user = (await call(accountsApi.welcome, {})).demoUsers.find((one) => one.role === role);
    if (user) await startSession(await call(accountsApi.signIn, user));
    const { me, server, tokens } = session.get();
    const sitemap = createSitemap(features, me);
    const urls = await Promise.all(
      sitemap.screens.map(({ path }) => sampleUrl(path, server, tokens?.accessToken)),
    );
    lastCrash.set(null);
    await render(<App />);
    await waitFor(() => expect(navigation.isReady()).toBe(true), PATIENCE);

    for (const url of urls) {
      const { routes } = stateOf(sitemap, url);
      await act(() => navigation.resetRoot({ index: 0, routes: routes.slice(-1) }));
      await waitFor(() => {
        expect(currentPath.get()).toBe(url);
        expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
      }, PATIENCE);
      expect([url, lastCrash.get()?.stack]).toEqual([url, undefined]);
      expect([url, screen.queryAllByText(/\w/).length > 0]).toEqual([url, true]);
    }
  },
  300_000,
);
