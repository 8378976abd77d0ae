import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  requestNotifications,
  type Permission as SystemName,
} from 'react-native-permissions';
import type { Ability, Permission } from './abilities';

const STATES: Record<PermissionStatus, Permission> = {
  granted: 'allowed',
  limited: 'allowed',
  // The library's "denied" means that it can still be asked for.
  denied: 'unasked',
  blocked: 'denied',
  unavailable: 'unavailable',
};

/** The first is the one that counts. Android ignores a request for precise location that leaves the coarse one out. */
function namesOf(ability: 'location' | 'camera'): [SystemName, ...SystemName[]] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') return [ability === 'camera' ? IOS.CAMERA : IOS.LOCATION_WHEN_IN_USE];
  return ability === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

export async function checkPermission(ability: Ability): Promise<Permission> {
  return STATES[
    ability === 'notifications' ? (await checkNotifications()).status : await check(namesOf(ability)[0])
  ];
}

export async function requestPermission(ability: Ability): Promise<Permission> {
  if (ability === 'notifications') return STATES[(await requestNotifications(['alert', 'sound'])).status];
  const names = namesOf(ability);
  return STATES[(await requestMultiple(names))[names[0]]];
}

/** Undefined in a browser, where no page can open the settings. */
export const openSystemSettings: ((ability: Ability) => Promise<void>) | undefined = (ability) =>
  openSettings(ability === 'notifications' ? 'notifications' : 'application');
