/** Metres east and north of 120 Quarry Rd. Ways that meet share the same `Spot` object. */
export interface Spot {
  x: number;
  y: number;
}

export const STEP = 25;

export function distance(a: Spot, b: Spot): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function heading(from: Spot, to: Spot): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** The direction of a line at one of its spots. */
export function headingAt(line: Spot[], i: number): number {
  return heading(line[i - 1] ?? line[i]!, line[i + 1] ?? line[i]!);
}

/** `forward` metres along `angle`, then `left` metres to the side. */
export function moved({ x, y }: Spot, angle: number, forward: number, left = 0): Spot {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x + forward * cos - left * sin, y: y + forward * sin + left * cos };
}

/** Reads "x,y x,y ...". */
export function spots(text: string): Spot[] {
  return text.split(' ').map((pair) => ({ x: Number(pair.split(',')[0]), y: Number(pair.split(',')[1]) }));
}

/** A smooth line through the given spots (Catmull-Rom), with a spot about every `STEP` metres. */
export function curve(through: Spot[]): Spot[] {
  const line = through.slice(1).flatMap((to, i) => {
    const from = through[i]!;
    const length = distance(from, to);
    const [start, end] = [
      moved(from, headingAt(through, i), length / 3),
      moved(to, headingAt(through, i + 1), -length / 3),
    ];
    const steps = Math.max(1, Math.round(length / STEP));
    return Array.from({ length: steps }, (_, step) => {
      const [t, u] = [step / steps, 1 - step / steps];
      const along = (axis: 'x' | 'y'): number =>
        u ** 3 * from[axis] + 3 * u * u * t * start[axis] + 3 * u * t * t * end[axis] + t ** 3 * to[axis];
      return { x: along('x'), y: along('y') };
    });
  });
  return [...line, { ...through.at(-1)! }];
}

export function offset(line: Spot[], left: (i: number) => number): Spot[] {
  return line.map((spot, i) => moved(spot, headingAt(line, i), 0, left(i)));
}

export function rectangle(center: Spot, angle: number, length: number, depth: number): Spot[] {
  return spots('-1,-1 1,-1 1,1 -1,1').map(({ x, y }) =>
    moved(center, angle, (x * length) / 2, (y * depth) / 2),
  );
}

/** An uneven oval, for ponds and woods. */
export function blob(center: Spot, width: number, height: number): Spot[] {
  return Array.from({ length: 48 }, (_, i) => {
    const angle = (i / 48) * 2 * Math.PI;
    const wobble =
      1 +
      0.14 * Math.sin(2 * angle + center.x) +
      0.1 * Math.sin(3 * angle + center.y) +
      0.05 * Math.sin(7 * angle);
    return {
      x: center.x + (Math.cos(angle) * wobble * width) / 2,
      y: center.y + (Math.sin(angle) * wobble * height) / 2,
    };
  });
}

export function crossing(a: Spot, b: Spot, c: Spot, d: Spot): Spot | undefined {
  const across = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const t = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / across;
  const u = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / across;
  return t > -1e-9 && t < 1 + 1e-9 && u > -1e-9 && u < 1 + 1e-9
    ? { x: a.x + t * (b.x - a.x), y: a.y + t * (b.y - a.y) }
    : undefined;
}

/** Spots, searchable by distance. */
export class Scatter {
  private readonly cells = new Map<string, Spot[]>();

  constructor(initial: Spot[] = []) {
    this.add(initial);
  }

  add(added: Spot[]): void {
    for (const spot of added) {
      const key = `${Math.floor(spot.x / 100)} ${Math.floor(spot.y / 100)}`;
      this.cells.set(key, [...(this.cells.get(key) ?? []), spot]);
    }
  }

  nearest(to: Spot, within: number): Spot | undefined {
    let best: Spot | undefined;
    for (let x = Math.floor((to.x - within) / 100); x * 100 <= to.x + within; x++) {
      for (let y = Math.floor((to.y - within) / 100); y * 100 <= to.y + within; y++) {
        for (const spot of this.cells.get(`${x} ${y}`) ?? [])
          if (distance(spot, to) < (best ? distance(best, to) : within)) best = spot;
      }
    }
    return best;
  }
}
