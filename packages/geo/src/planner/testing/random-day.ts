import { seededRandom } from '../../seeded-random';
import type { JobType } from '../problem';
import type { ProblemFile } from '../problem-file';

export interface DayShape {
  jobs: number;
  trucks: number;
  /** Between the yard, three facilities and the sites, in that order. By default, a made-up town. */
  travel?: number[][];
}

const TYPES: JobType[] = [
  'delivery',
  'delivery',
  'pickup',
  'pickup',
  'swap',
  'swap',
  'swap',
  'dumpAndReturn',
];
const FACILITIES = [[1], [2], [3], [1, 2], [1, 2], [1, 2, 3]];
const [NOON, END] = [18_000, 36_000];

/** An invented day, the same for the same seed. A truck manages about twelve jobs, so more than that makes it tight. */
export function randomDay(seed: number, { jobs, trucks, travel }: DayShape): ProblemFile {
  const random = seededRandom(seed);
  const pick = <Item>(items: Item[]): Item => items[Math.floor(random() * items.length)]!;
  return {
    yard: 0,
    handling: 600,
    tipping: 1200,
    trucks: Array.from({ length: trucks }, (_, at) => ({ id: `t${at + 1}`, shift: [0, END] })),
    jobs: Array.from({ length: jobs }, (_, at) => {
      const type = pick(TYPES);
      const half = pick(['am', 'pm', 'any', 'any']);
      return {
        id: `j${at + 1}`,
        at: at + 4,
        type,
        size: pick([10, 20, 20, 30, 40]),
        facilities: type === 'delivery' ? [] : pick(FACILITIES),
        window: [half === 'pm' ? NOON : 0, half === 'am' ? NOON : END],
      };
    }),
    travel: travel ?? gridTown(jobs + 4, random),
  };
}

/** Streets on a grid, a little slower going east than west. */
function gridTown(places: number, random: () => number): number[][] {
  const points = Array.from({ length: places }, () => ({ x: random() * 1200, y: random() * 1200 }));
  return points.map((from) =>
    points.map((to) =>
      Math.ceil(Math.abs(to.x - from.x) * (to.x > from.x ? 1.2 : 1) + Math.abs(to.y - from.y)),
    ),
  );
}
