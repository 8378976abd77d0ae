import { format } from 'node:util';
import { accountsApi } from '@haulyard/core/accounts/api';
import { configure, render, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { call } from '../../packages/app/src/api/call';
import { setServer, startSession } from '../../packages/app/src/api/session';
import { App } from '../../packages/app/src/App';
import { navigation } from '../../packages/app/src/navigation/go';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: WINDOW });
configure({ asyncUtilTimeout: 120_000 });
jest.setTimeout(600_000);

/** React logs every error that a boundary catches, text outside a Text among them. */
export const complaints: string[] = [];
// A real server's news comes when it likes, and not within `act`.
console.error = (...words) => void (/\bact\b/.test(words[0]) || complaints.push(format(...words)));
// Libraries warn of each other's ways.
console.warn = () => {};

export async function signInAs(person?: { email: string; password: string }) {
  await setServer(process.env.DEMO_URL);
  if (person)
    await startSession(await call(accountsApi.signIn, { email: person.email, password: person.password }));
}

export async function launchApp() {
  await render(<App />);
  await waitFor(() => expect(navigation.isReady()).toBe(true));
}
