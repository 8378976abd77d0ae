import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { type LocationListener, pingOf } from './abilities';

/** Reports fixes until the function that it returns is called. */
export function watchLocation({ onFix, onFail }: LocationListener): () => void {
  // The library's iOS source never reads `enableBackgroundLocationUpdates`. It turns background updates on only while
  // making its own request for "always", whatever the driver answers.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: Platform.OS !== 'ios',
    authorizationLevel: 'always',
    locationProvider: 'android',
  });
  const watch = Geolocation.watchPosition((position) => onFix(pingOf(position)), onFail, {
    enableHighAccuracy: true,
    // By default a parked truck would report nothing.
    distanceFilter: 0,
  });
  return () => Geolocation.clearWatch(watch);
}
