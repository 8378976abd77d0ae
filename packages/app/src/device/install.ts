export type Installation = 'installed' | 'opensOffline' | 'needsConnection';

/** Makes the app open with no signal. Only a browser has anything to do. */
export async function install(): Promise<Installation> {
  return 'installed';
}
