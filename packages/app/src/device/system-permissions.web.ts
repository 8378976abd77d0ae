import type { Ability, Permission } from './abilities';

const NAMES = { location: 'geolocation', camera: 'camera', notifications: 'notifications' } as const;
const STATES = { granted: 'allowed', prompt: 'unasked', default: 'unasked', denied: 'denied' } as const;

export async function checkPermission(ability: Ability): Promise<Permission> {
  // An iPhone has notifications only in an app on its home screen.
  if (!isSecureContext || (ability === 'notifications' && !('Notification' in window))) return 'unavailable';
  return navigator.permissions.query({ name: NAMES[ability] }).then(
    ({ state }) => STATES[state],
    () => 'unasked',
  );
}

// A browser asks only when the thing itself is used.
const REQUESTS: Record<Ability, () => Promise<Permission>> = {
  location: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('allowed'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'allowed'),
        // The time starts once the person has answered, and no fix is needed yet.
        { timeout: 1000, maximumAge: Infinity },
      ),
    ),
  camera: () =>
    navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } }).then(
      (stream) => {
        for (const track of stream.getTracks()) track.stop();
        return 'allowed';
      },
      (error: DOMException) => (error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    ),
  notifications: async () => STATES[await Notification.requestPermission()],
};

export function requestPermission(ability: Ability): Promise<Permission> {
  return REQUESTS[ability]();
}

export const openSystemSettings = undefined;
