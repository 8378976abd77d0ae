import type { GpsPing } from '@haulyard/core/fleet/api';

export const ABILITIES = ['location', 'camera', 'notifications'] as const;
export type Ability = (typeof ABILITIES)[number];
export type Permission = 'allowed' | 'unasked' | 'denied' | 'unavailable';

export interface CodeReaderProps {
  onRead: (text: string) => void;
  onFail: () => void;
}

export interface LocationListener {
  onFix: (ping: GpsPing) => void;
  onFail: () => void;
}

/** As both the browser and the phone's library give it. Speed is in metres a second. */
interface Position {
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number;
    heading: number | null;
    speed: number | null;
  };
  timestamp: number;
}

export function pingOf({ coords, timestamp }: Position): GpsPing {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    speedKph: coords.speed && coords.speed * 3.6,
    heading: coords.heading,
    accuracyMeters: coords.accuracy,
    recordedAt: new Date(timestamp).toISOString(),
  };
}
