import { telUrl } from '@haulyard/core/company/reach';
import type { Point } from '@haulyard/core/contract/fields';
import { Linking, Platform } from 'react-native';
import { toast } from '../ui';

function open(url: string, failure: string): void {
  Linking.openURL(url).catch(() => toast(failure, { error: true }));
}

/** Always to the pin: a building site often has no address that a maps app knows. */
export function navigateTo({ lat, lon }: Point): void {
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`,
    // Any maps app answers this one, a truck's own included.
    android: `geo:${lat},${lon}?q=${lat},${lon}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}`,
  });
  open(url, 'This phone has no maps app.');
}

export function dial(phone: string): void {
  open(telUrl(phone), `This device can't call ${phone}.`);
}
