import type { Fits, Vocabulary } from './vocabulary';
import { isGeneric, termOf, wordsOf } from './words';

const MAX_WORDS = 14;
const UNIT =
  /(?:\b(?:apt|apartment|suite|ste|unit|floor|bldg|lot)\b\.?\s*#?|(?<=\S\s*)#)\s*(?:[a-z]?-?\d+[a-z]?|[a-z])\b/gi;

export interface Word {
  text: string;
  fits: Fits;
  /** Could be a house number or a postcode. */
  numeric: boolean;
  generic: boolean;
}

/** The ways to read what was typed: as it stands, and with a missing or stray space mended. */
export function readingsOf(query: string, vocabulary: Vocabulary): Word[][] {
  const typed = wordsOf(query.replace(UNIT, ' ').replace(/\b(\d{5})-\d{4}\b/, '$1')).slice(0, MAX_WORDS);
  const readings = [typed];
  typed.forEach((word, i) => {
    const next = typed[i + 1];
    if (next && !/\d/.test(word + next) && vocabulary.has(word + next))
      readings.push(typed.toSpliced(i, 2, word + next));
    const halves = vocabulary.has(word) ? undefined : splitWord(word, vocabulary);
    if (halves) readings.push(typed.toSpliced(i, 1, ...halves));
  });
  // In "Landstra 12" the street may still be unfinished.
  const last = typed.findLast((word) => !/^\d/.test(word));
  const words = new Map<string, Word>();
  const wordFor = (text: string): Word => ({
    text,
    fits: vocabulary.fits(text, last?.endsWith(text) ?? false),
    numeric: /^\d/.test(text) && !/\d(st|nd|rd|th)$/.test(text),
    generic: isGeneric(termOf(text)),
  });
  return readings
    .slice(0, 3)
    .map((reading) => reading.map((text) => words.get(text) ?? words.set(text, wordFor(text)).get(text)!));
}

function splitWord(word: string, vocabulary: Vocabulary): string[] | undefined {
  const numbered = /^(\d+)(\p{L}{3,})$|^(\p{L}{3,})(\d+[a-z]?)$/u.exec(word);
  if (numbered) return numbered.slice(1).filter(Boolean);
  for (let i = 3; i <= word.length - 2 && !/^\d/.test(word); i++) {
    if (vocabulary.has(word.slice(0, i)) && vocabulary.has(word.slice(i)))
      return [word.slice(0, i), word.slice(i)];
  }
  return undefined;
}
