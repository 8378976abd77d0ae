// The parts of a phone that a test works or looks into, behind the calls that the app makes of their libraries.
const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const pathOf = (uri: string) => uri.replace('file://', '');
const network = globalThis.fetch;

export const files = new Map<string, Buffer>();

export const fileSystem = {
  DocumentDirectoryPath: '/documents',
  exists: async (path: string) => files.has(path),
  mkdir: async () => {},
  copyFile: async (from: string, to: string) => void files.set(to, files.get(pathOf(from))),
  unlink: async (path: string) => void files.delete(path),
};

export const camera = {
  async launchCamera() {
    files.set('/caches/photo.png', Buffer.from(PIXEL, 'base64'));
    return { assets: [{ uri: 'file:///caches/photo.png' }] };
  },
};

export const gps = {
  watches: new Set<(position: object) => void>(),
  setRNConfiguration() {},
  watchPosition: (watch) => (gps.watches.add(watch), watch),
  clearWatch: (watch) => gps.watches.delete(watch),
};

export const radio = {
  hasSignal: true,
  requests: 0,
  async fetch(url: string, request?: RequestInit) {
    if (url.startsWith('file://')) return new Response(files.get(pathOf(url)));
    if (!radio.hasSignal) throw new TypeError('Network request failed');
    radio.requests++;
    return network(url, request).finally(() => radio.requests--);
  },
};
