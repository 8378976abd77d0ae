import { type LocationListener, pingOf } from './abilities';

const RESTART_MS = 31_000;

export function watchLocation({ onFix, onFail }: LocationListener): () => void {
  const { geolocation } = navigator;
  const start = (): number =>
    geolocation.watchPosition((position) => onFix(pingOf(position)), onFail, { enableHighAccuracy: true });
  let watch = start();
  // A watch reports only a change of position, but a new one always begins with a fix.
  const timer = setInterval(() => {
    geolocation.clearWatch(watch);
    watch = start();
  }, RESTART_MS);
  return () => {
    clearInterval(timer);
    geolocation.clearWatch(watch);
  };
}
