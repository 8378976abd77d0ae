import type { Entry } from './index-format';
import type { Word } from './query';

const GENERIC_WEIGHT = 0.4;
const UNTYPED_TERM = 0.12;
const OUT_OF_ORDER = 0.15;
const CONTEXT_WEIGHT = 0.45;
const UNEXPLAINED_WORD = 0.5;
/** A state, a country or a wrong street type says little against a street. */
const UNEXPLAINED_SHORT_WORD = 0.15;

export interface Match {
  entry: Entry;
  score: number;
  /** The house number that was typed, folded, such as "12a". */
  house?: string;
  /** The words that were not part of the name or the number. */
  rest: Word[];
}

export interface NameMatch {
  score: number;
  /** The position of the word that fitted the name's last term. */
  previous: number;
  others: Word[];
  /** Those of the others that could be a house number. */
  numbers: Word[];
}

/** Finds the typed words that are part of a name. */
export function matchName(terms: number[], words: Word[], generic: boolean[]): NameMatch | undefined {
  let used = 0;
  let score = 0;
  let previous = -1;
  let named = false;
  for (const term of terms) {
    let best = -1;
    let bestFit = 0;
    for (let i = 0; i < words.length; i++) {
      const fit = used & (1 << i) ? 0 : (words[i]!.fits.get(term) ?? 0);
      // In "5 5 St" the first word is the house.
      if (fit > bestFit || (fit > 0 && fit === bestFit && best === 0 && words[0]!.numeric))
        [best, bestFit] = [i, fit];
    }
    if (best < 0 || takenByBetterTerm(terms, term, words[best]!, bestFit)) {
      score -= UNTYPED_TERM * (generic[term] ? GENERIC_WEIGHT : 1);
      continue;
    }
    const word = words[best]!;
    used |= 1 << best;
    score +=
      bestFit * (word.generic || word.numeric || (generic[term] && bestFit < 0.78) ? GENERIC_WEIGHT : 1);
    if (best < previous) score -= OUT_OF_ORDER;
    if (previous < 0 && term === terms[0]) score += 0.05;
    previous = best;
    named ||= !generic[term] && !(word.numeric && best === 0);
  }
  if (used === 0 || !(named || terms.every((term) => generic[term]))) return undefined;
  const others = words.filter((_, i) => !(used & (1 << i)));
  return { score, previous, others, numbers: others.filter((word) => word.numeric) };
}

/** Explains each of the other words as the house number, or the entry's town or postcode. */
export function matchEntry(entry: Entry, words: Word[], name: NameMatch): Match {
  let { score, others: rest } = name;
  const numbers = entry.kind === 'street' ? name.numbers : [];
  const houseWord =
    numbers.find((word) => word.text.length < 4 || contextFit(entry, word) < 1) ??
    numbers.find((word) => word === words[0]);
  let house = houseWord?.text;
  if (houseWord) {
    const next = words[words.indexOf(houseWord) + 1];
    // "12 a" and "12 1/2", but not the "N" of "12 N Main St".
    const suffix =
      next &&
      rest.includes(next) &&
      (next === words.at(-1) ? /^[a-z]$/ : /^([a-df-mo-rt-vx-z]|1\/2)$/).test(next.text);
    if (suffix) house += next.text === '1/2' ? ' 1/2' : next.text;
    rest = rest.filter((word) => word !== houseWord && !(suffix && word === next));
  }
  for (const word of rest) {
    const fit = contextFit(entry, word);
    if (fit > 0) score += fit * CONTEXT_WEIGHT * (word.generic ? GENERIC_WEIGHT : 1);
    else {
      const weak = word.generic || word.text.length <= 2 || words.indexOf(word) > name.previous + 1;
      score -= weak ? UNEXPLAINED_SHORT_WORD : UNEXPLAINED_WORD;
    }
  }
  return { entry, score, house, rest };
}

function contextFit({ context }: Entry, { fits }: Word): number {
  let best = 0;
  if (fits.size > 0) for (const term of context) best = Math.max(best, fits.get(term) ?? 0);
  return best;
}

/** In "Park Parkway", a typed "Parkway" belongs to the second term although it nearly fits the first. */
function takenByBetterTerm(terms: number[], term: number, word: Word, fit: number): boolean {
  return fit < 0.78 && terms.slice(terms.indexOf(term) + 1).some((later) => word.fits.get(later) === 1);
}
