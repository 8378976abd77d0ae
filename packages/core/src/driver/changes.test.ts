import { routeChanges } from './changes';
import type { Stop } from './day';

const [a, b, c] = ['A', 'B', 'C'].map(
  (id) => ({ id, customerName: id, serviceType: 'swap', size: 20, status: 'assigned', notes: '' }) as Stop,
) as [Stop, Stop, Stop];

test('stops that were removed, added, edited or reordered are named', () => {
  expect(routeChanges([a, b], [{ ...b, notes: 'Back gate' }, c], [])).toEqual([
    'Removed: Swap 20 yd for A',
    'Added: Swap 20 yd for C',
    'Changed: Swap 20 yd for B',
  ]);
  expect(routeChanges([a, b, c], [a, c, b], [])).toEqual(['Your stops are in a new order']);
});

test("the driver's own work and a new ETA are no news", () => {
  const after: Stop[] = [
    { ...a, status: 'completed' },
    { ...c, status: 'enRoute', etaAt: '2027-03-01T15:00:00Z' },
  ];
  expect(routeChanges([a, b, c], after, [b.id])).toEqual([]);
});
