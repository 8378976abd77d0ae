import type { PublicTracking } from './api';
import { wordingOf } from './wording';

const at = (time: string) => `2027-03-01T${time}:00-06:00`;
const say = (time: string, changes: Partial<PublicTracking> = {}) =>
  wordingOf(
    {
      company: { name: 'Test Hauling', phone: '', country: 'US', timezone: 'America/Chicago' },
      status: 'enRoute',
      requestedDate: '2027-03-01',
      truck: { lat: 39.8, lon: -89.64, heading: null, recordedAt: at('10:30') },
      eta: { at: at('10:45'), source: 'road' },
      startedAt: at('10:20'),
      arrivedAt: null,
      endedAt: null,
      ...changes,
    } as PublicTracking,
    new Date(at(time)),
  );

test("the answer comes in the hauler's time, and a straight-line one is marked as rough", () => {
  expect(say('10:33')).toMatchObject({
    headline: expect.stringMatching(/^Arriving about 10:45\sAM$/),
    age: 'Position updated 3 min ago',
  });
  expect(say('10:33', { eta: { at: at('10:45'), source: 'straightLine' } }).detail).toContain(
    'rough estimate',
  );
});

test('an ETA is withdrawn once the position is stale, even with no word from the server', () => {
  expect(say('10:40')).toMatchObject({
    headline: 'On the way',
    stale: true,
    age: 'Truck last seen 10 min ago',
  });
});

test('a failed stop does not reach the last step, and a postponed one gives its day', () => {
  const { steps } = say('11:00', { status: 'failed', arrivedAt: at('10:45'), endedAt: at('10:50') });
  expect(steps.map(({ reached }) => reached)).toEqual([true, true, true, false]);
  expect(say('11:00', { status: 'scheduled' }).headline).toBe('Scheduled for Monday, March 1');
});
