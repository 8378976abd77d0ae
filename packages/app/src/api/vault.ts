import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'haulyard.session';
const SERVER_KEY = 'haulyard.server';

export async function readSecret(): Promise<string | null> {
  const found = await getGenericPassword({ service });
  return found ? found.password : null;
}

export async function writeSecret(secret: string | null): Promise<void> {
  if (secret === null) await resetGenericPassword({ service });
  // A shift sends positions while the phone is locked.
  else
    await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
}

/** Only a browser has other tabs that share the session. */
export function watchSecret(_onChange: () => void): void {}

export async function readServer(): Promise<string> {
  return (await AsyncStorage.getItem(SERVER_KEY)) ?? '';
}

export async function writeServer(server: string): Promise<void> {
  await AsyncStorage.setItem(SERVER_KEY, server);
}
