import type { Measurement } from '@haulyard/core/sensors/fill';

/** Null for bytes that this make of sensor does not send on that port. */
type Decoder = (payload: Buffer, port: number) => Measurement | null;

/** Further than any of these sensors can measure, so an error code. */
const OUT_OF_RANGE_MM = 10_000;

function measured(distanceMm: number, nearestMm = 1): number | null {
  return distanceMm >= nearestMm && distanceMm < OUT_OF_RANGE_MM ? distanceMm : null;
}

/** The length of each item by its channel and type. Items do not say their own length. */
const MILESIGHT_ITEMS: Record<string, { bytes: number; read?: (value: Buffer) => Measurement }> = {
  '0175': { bytes: 1, read: (value) => ({ batteryPct: value[0]! <= 100 ? value[0] : null }) },
  '0367': { bytes: 2 },
  '0482': { bytes: 2, read: (value) => ({ distanceMm: measured(value.readUInt16LE()) }) },
  '0500': { bytes: 1, read: (value) => ({ tilted: value[0] === 1 }) },
  '8367': { bytes: 3 },
  '8482': { bytes: 3, read: (value) => ({ distanceMm: measured(value.readUInt16LE()) }) },
  ff01: { bytes: 1 },
  ff09: { bytes: 2 },
  ff0a: { bytes: 2 },
  ff0b: { bytes: 1 },
  ff0f: { bytes: 1 },
  ff16: { bytes: 8 },
  fffe: { bytes: 1 },
  ffff: { bytes: 2 },
};

/** EM400-TLD and EM400-MUD. Their port is a setting, so any is taken. */
const milesight: Decoder = (payload) => {
  const measurement: Measurement = {};
  let offset = 0;
  for (;;) {
    const item = MILESIGHT_ITEMS[payload.toString('hex', offset, offset + 2)];
    if (!item || offset + 2 + item.bytes > payload.length) return offset > 0 ? measurement : null;
    Object.assign(measurement, item.read?.(payload.subarray(offset + 2)));
    offset += 2 + item.bytes;
  }
};

const DRAGINO = { readingPort: 2, statusPort: 5, otherPorts: [3, 6], nearestMm: 280, lowMillivolts: 2700 };

/** LDDS75 and DDS75-LB. They give their battery's voltage, which says nothing of its charge until it sags. */
const dragino: Decoder = (payload, port) => {
  const battery = (offset: number): Measurement => ({
    batteryLow: (payload.readUInt16BE(offset) & 0x3fff) < DRAGINO.lowMillivolts,
  });
  if (port === DRAGINO.statusPort && payload.length >= 7) return battery(5);
  if (DRAGINO.otherPorts.includes(port)) return {};
  if (port !== DRAGINO.readingPort || payload.length < 4) return null;
  // This bit marks the DDS75-LB's other layout.
  if (payload[0]! & 0x10) return {};
  // Early firmware sends 5 bytes, without the flag that says whether the probe is plugged in.
  const hasProbe = payload.length === 5 || payload[7] === 1;
  return {
    ...battery(0),
    distanceMm: hasProbe ? measured(payload.readUInt16BE(2), DRAGINO.nearestMm) : null,
  };
};

const DINGTEK = { port: 3, start: 0x80, end: 0x81, settingsReport: 0x03, plainBytes: 17, gpsBytes: 25 };

/** DF703. */
const dingtek: Decoder = (payload, port) => {
  const framed =
    payload[0] === DINGTEK.start && payload.at(-1) === DINGTEK.end && payload[4] === payload.length;
  if (port !== DINGTEK.port || !framed) return null;
  if (payload[3] === DINGTEK.settingsReport) return {};
  const hasGps = payload.length === DINGTEK.gpsBytes;
  if (!hasGps && payload.length !== DINGTEK.plainBytes) return null;
  const flags = payload[hasGps ? 20 : 12]!;
  return {
    distanceMm: measured(payload.readUInt16BE(5)),
    tilted: flags >> 4 !== 0,
    batteryLow: (flags & 0x0f) !== 0,
    ...(hasGps && { lon: payload.readFloatLE(8), lat: payload.readFloatLE(12) }),
  };
};

export const DECODERS = { milesight, dragino, dingtek };
export const USUAL_PORTS = { milesight: 85, dragino: DRAGINO.readingPort, dingtek: DINGTEK.port };
