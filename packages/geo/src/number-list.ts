/** A list of numbers in a typed array, for the tens of millions of coordinates in a region. */
export class NumberList<Items extends Int32Array | Float64Array> {
  items: Items;
  length = 0;

  constructor(private readonly Type: new (length: number) => Items) {
    this.items = new Type(1024);
  }

  push(value: number): void {
    if (this.length === this.items.length) {
      const grown = new this.Type(Math.ceil(this.length * 1.5));
      grown.set(this.items);
      this.items = grown;
    }
    this.items[this.length++] = value;
  }
}

/** OpenStreetMap keeps degrees to seven places, which fits 32 bits. */
export const UNITS_PER_DEGREE = 1e7;
