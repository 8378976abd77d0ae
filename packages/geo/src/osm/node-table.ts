import type { LonLat } from '../geometry';
import { NumberList, UNITS_PER_DEGREE } from '../number-list';
import type { OsmNode } from './elements';

/** Where each node is, at 16 bytes a node. Add them all, `sort`, then look them up by row. */
export class NodeTable {
  private readonly ids = new NumberList(Float64Array);
  private readonly lons = new NumberList(Int32Array);
  private readonly lats = new NumberList(Int32Array);
  private sorted = true;
  private lastRow = 0;

  get size(): number {
    return this.ids.length;
  }

  add({ id, lon, lat }: OsmNode): void {
    if (this.size > 0 && id < this.ids.items[this.size - 1]!) this.sorted = false;
    this.ids.push(id);
    this.lons.push(Math.round(lon * UNITS_PER_DEGREE));
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
  }

  sort(): void {
    if (this.sorted) return;
    const ids = this.ids.items;
    const order = new Uint32Array(this.size).map((_, row) => row).sort((a, b) => ids[a]! - ids[b]!);
    for (const column of [this.lons, this.lats, this.ids]) {
      const before = column.items.slice(0, this.size);
      order.forEach((from, to) => (column.items[to] = before[from]!));
    }
    this.sorted = true;
  }

  /** The node's row, or -1 where the extract lacks it. */
  rowOf(id: number): number {
    const ids = this.ids.items;
    // A way's nodes were usually drawn one after another.
    const next = this.lastRow + 1;
    if (next < this.size && ids[next] === id && ids[next - 1] !== id) return (this.lastRow = next);
    let low = 0;
    let high = this.size;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    return low < this.size && ids[low] === id ? (this.lastRow = low) : -1;
  }

  idAt(row: number): number {
    return this.ids.items[row]!;
  }

  pointAt(row: number): LonLat {
    return [this.lons.items[row]! / UNITS_PER_DEGREE, this.lats.items[row]! / UNITS_PER_DEGREE];
  }

  /** The stretches of a way whose nodes are all present, as rows. Extracts cut ways at their edge. */
  stretches(refs: number[]): number[][] {
    const stretches: number[][] = [[]];
    for (const ref of refs) {
      const row = this.rowOf(ref);
      if (row >= 0) stretches.at(-1)!.push(row);
      else if (stretches.at(-1)!.length > 0) stretches.push([]);
    }
    return stretches.filter((stretch) => stretch.length > 1);
  }
}
