import { fillOf, isBatteryLow, isOffline, isReady } from './fill';

const BOX = { emptyMm: 2000, fullMm: 400 };

test.each([
  [2000, 0],
  [2100, 0],
  [1200, 50],
  [560, 90],
  [300, 100],
])('%i mm down to the load is %i%% full', (distanceMm, fill) => {
  expect(fillOf({ distanceMm }, BOX)).toBe(fill);
});

test('an error distance is no reading, and never a full container', () => {
  for (const distanceMm of [0, null, 65_535]) expect(fillOf({ distanceMm }, BOX)).toBe('noMeasurement');
});

test('a tilted or uncalibrated sensor gives no fill', () => {
  expect(fillOf({ distanceMm: 500, tilted: true }, BOX)).toBe('tilted');
  expect(fillOf({ distanceMm: 500 }, { emptyMm: null, fullMm: null })).toBe('uncalibrated');
});

test.each([
  ['two fillings alert twice', [90, 91, 88, 5, 86], 2],
  ['a load that settles around the mark alerts once', [84, 85, 80, 87, 70, 90], 1],
])('%s', (_, fills, expected) => {
  let ready = false;
  let alerts = 0;
  for (const fill of fills) {
    if (!ready && isReady(ready, fill)) alerts++;
    ready = isReady(ready, fill);
  }
  expect(alerts).toBe(expected);
});

test('the battery is low by its percentage, else by its flag, else unknown', () => {
  const messages = [{ batteryPct: 15 }, { batteryPct: 16 }, { batteryLow: true }, {}];
  expect(messages.map((message) => isBatteryLow(message))).toEqual([true, false, true, null]);
});

test('a sensor is offline after 48 hours of silence', () => {
  expect(isOffline('2027-03-10T09:00:00Z', new Date('2027-03-12T08:59:00Z'))).toBe(false);
  expect(isOffline('2027-03-10T09:00:00Z', new Date('2027-03-12T09:00:00Z'))).toBe(true);
});
