import fc from 'fast-check';
import { readChirpStack, readOwnReading, readThingsStack } from './uplinks';

test('whatever a network posts is unreadable, or names a device and holds a possible time and fill', () => {
  const or = (...usual: unknown[]) =>
    fc.oneof({ arbitrary: fc.constantFrom(...usual), weight: 4 }, fc.jsonValue({ maxDepth: 1 }));
  const parts = [
    or('24e1240000000001', 7, '\0'),
    or('2026-01-15T15:00:00.123456789Z', '2026-02-31T00:00:00Z'),
    or('AXVc', '='),
    or(85, -1, 101),
  ];
  fc.assert(
    fc.property(fc.tuple(...parts), ([id, time, data, number]) => {
      const event = { deviceInfo: { devEui: id }, time, data, fPort: number, batteryLevel: number };
      const uplinks = [
        readOwnReading({ deviceId: id, recordedAt: time, fillPct: number }),
        ...readThingsStack({
          end_device_ids: { dev_eui: id },
          received_at: time,
          uplink_message: { f_port: number, frm_payload: data },
        }),
        ...['up', 'status'].flatMap((kind) => readChirpStack(kind, event)),
      ];
      for (const { deviceId, at = 0, measurement } of uplinks.filter(Boolean)) {
        expect(deviceId).toMatch(/^\P{Cc}+$/u);
        expect(Number.isFinite(at) && Math.abs((measurement?.fillPct ?? 0) - 50) <= 50).toBe(true);
      }
    }),
    { seed: 21, numRuns: 500 },
  );
});
