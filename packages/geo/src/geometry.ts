export type LonLat = [lon: number, lat: number];
export type Box = [west: number, south: number, east: number, north: number];

export const METERS_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;

/** Great-circle distance. */
export function metersBetween(a: LonLat, b: LonLat): number {
  const haversine =
    Math.sin(((b[1] - a[1]) * RADIANS) / 2) ** 2 +
    Math.cos(a[1] * RADIANS) * Math.cos(b[1] * RADIANS) * Math.sin(((b[0] - a[0]) * RADIANS) / 2) ** 2;
  return (2 * Math.asin(Math.min(1, Math.sqrt(haversine))) * METERS_PER_DEGREE) / RADIANS;
}

/** The box around `points`, or `box` grown in place to hold them. */
export function boxAround(points: Iterable<LonLat>, box: Box = [180, 90, -180, -90]): Box {
  for (const [lon, lat] of points) {
    if (lon < box[0]) box[0] = lon;
    if (lat < box[1]) box[1] = lat;
    if (lon > box[2]) box[2] = lon;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}

export function padBox([west, south, east, north]: Box, meters: number): Box {
  const lat = meters / METERS_PER_DEGREE;
  const lon = lat / Math.cos(((south + north) / 2) * RADIANS);
  return [
    Math.max(-180, west - lon),
    Math.max(-85, south - lat),
    Math.min(180, east + lon),
    Math.min(85, north + lat),
  ];
}

export function boxOverlap(a: Box, b: Box): Box | undefined {
  const box: Box = [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
  return box[0] < box[2] && box[1] < box[3] ? box : undefined;
}

export function inBox([lon, lat]: LonLat, box: Box): boolean {
  return lon >= box[0] && lon <= box[2] && lat >= box[1] && lat <= box[3];
}

export function boxCenter(box: Box): LonLat {
  return [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2];
}

export function between(a: LonLat, b: LonLat, share: number): LonLat {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

/** To about 10 cm. */
export function rounded([lon, lat]: LonLat): LonLat {
  return [Math.round(lon * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
}

/** Square metres, positive for a counter-clockwise ring. */
export function signedArea(ring: LonLat[]): number {
  const [lon0, lat0] = ring[0]!;
  let twice = 0;
  for (let i = 2; i < ring.length; i++) {
    const a = ring[i - 1]!;
    const b = ring[i]!;
    twice += (a[0] - lon0) * (b[1] - lat0) - (b[0] - lon0) * (a[1] - lat0);
  }
  return (twice / 2) * METERS_PER_DEGREE ** 2 * Math.cos(lat0 * RADIANS);
}

export function inRing([x, y]: LonLat, ring: LonLat[]): boolean {
  let inside = false;
  for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
    const a = ring[i]!;
    const b = ring[j]!;
    if (a[1] > y !== b[1] > y && x < ((b[0] - a[0]) * (y - a[1])) / (b[1] - a[1]) + a[0]) inside = !inside;
  }
  return inside;
}

/** The middle of the widest stretch of the ring's middle latitude: inside it even when it is shaped like a U. */
export function pointInside(ring: LonLat[]): LonLat {
  let best = boxCenter(boxAround(ring));
  const y = best[1];
  const crossings: number[] = [];
  for (let i = 1; i < ring.length; i++) {
    const a = ring[i - 1]!;
    const b = ring[i]!;
    if (a[1] > y !== b[1] > y) crossings.push(((b[0] - a[0]) * (y - a[1])) / (b[1] - a[1]) + a[0]);
  }
  crossings.sort((a, b) => a - b);
  let widest = 0;
  for (let i = 1; i < crossings.length; i += 2) {
    const width = crossings[i]! - crossings[i - 1]!;
    if (width > widest) [widest, best] = [width, [crossings[i]! - width / 2, y]];
  }
  return best;
}

/** The item with the lowest cost. */
export function lowest<T>(items: Iterable<T>, cost: (item: T) => number): T | undefined {
  let best: T | undefined;
  let bestCost = Infinity;
  for (const item of items) {
    const itemCost = cost(item);
    if (itemCost < bestCost) [best, bestCost] = [item, itemCost];
  }
  return best;
}
