import SearchableMap from 'minisearch/SearchableMap';
import { spellingsOf, termOf } from './words';

/** How well a typed word fits a term, from 0 to 1, by the term's id. */
export type Fits = Map<number, number>;

const ONE_TYPO = 0.7;
const TWO_TYPOS = 0.45;

/** Every term in the index, searchable by how it starts and by how it might be mistyped. */
export class Vocabulary {
  private readonly spellings = new SearchableMap<number>();

  constructor(terms: string[]) {
    terms.forEach((term, id) => {
      for (const spelling of spellingsOf(term)) this.spellings.set(spelling, id);
    });
  }

  has(word: string): boolean {
    return this.spellings.has(termOf(word));
  }

  /** The last word typed may be unfinished; an earlier one may be an initial or cut short. */
  fits(word: string, isLast: boolean): Fits {
    const fits: Fits = new Map();
    const offer = (id: number | undefined, fit: number): void => {
      if (id !== undefined && fit > (fits.get(id) ?? 0)) fits.set(id, fit);
    };
    offer(this.spellings.get(termOf(word)), 1);
    if (/^\d/.test(word)) {
      // A wrong digit is another street, so numbers are never guessed at.
      const digits = /^(\d+)(s|st|n|nd|r|rd|t|th)?$/.exec(word)?.[1];
      for (const ending of digits ? ['', 'st', 'nd', 'rd', 'th'] : [])
        offer(this.spellings.get(digits + ending), 0.75);
      return fits;
    }
    for (const [spelling, id] of this.spellings.atPrefix(word)) {
      offer(id, (isLast ? 0.78 : 0.5) + (0.12 * word.length) / spelling.length);
    }
    if (word.length < 3) return fits;
    for (const [spelling, [id, edits]] of this.spellings.fuzzyGet(word, 2)) {
      if (edits === 1 || isSwap(word, spelling))
        offer(id, word.length > 3 || spelling.length > 3 ? ONE_TYPO : TWO_TYPOS);
      else if (word.length > 5) offer(id, TWO_TYPOS);
    }
    if (isLast && word.length > 4 && fits.size === 0) {
      for (const [spelling, id] of this.spellings.atPrefix(word.slice(0, 2))) {
        if (startsWithOneTypo(spelling, word)) offer(id, TWO_TYPOS);
      }
    }
    return fits;
  }
}

function firstDifference(a: string, b: string): number {
  let i = 0;
  while (i < a.length && a[i] === b[i]) i++;
  return i;
}

/** Two neighbouring letters in the wrong order: one slip of the fingers, though two edits. */
function isSwap(a: string, b: string): boolean {
  const i = firstDifference(a, b);
  return a[i] === b[i + 1] && a[i + 1] === b[i] && a.slice(i + 2) === b.slice(i + 2);
}

function startsWithOneTypo(spelling: string, typed: string): boolean {
  const i = firstDifference(typed, spelling);
  const rest = typed.slice(i + 1);
  return (
    spelling.startsWith(rest, i) ||
    spelling.startsWith(rest, i + 1) ||
    spelling.startsWith(typed.slice(i), i + 1) ||
    isSwap(typed, spelling.slice(0, typed.length))
  );
}
