import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BlobReader } from '../blob-file';
import { between, lowest, metersBetween, rounded, type LonLat } from '../geometry';
import { seededRandom } from '../seeded-random';
import { INDEX_FILES, type AddressIndex, type Entry, type House } from './index-format';
import { houseLabel, withLocality } from './labels';
import { readingsOf, type Word } from './query';
import { matchEntry, matchName, type Match } from './score';
import { Vocabulary } from './vocabulary';
import { fold, isGeneric, numberOf, termOf, termsOf } from './words';

export interface Suggestion {
  label: string;
  center: LonLat;
  precision: 'address' | 'street' | 'place';
}

export interface KnownAddress {
  label: string;
  center: LonLat;
  number: string;
  street: string;
  town: string;
  postcode: string;
}

/** The entries that share a name, as Main Street does in each town. */
type Namesakes = Entry[];
type Scored = Suggestion & { score: number };

/** A street that has the typed number beats one whose name fits a little better. */
const HAS_NUMBER = 0.6;
const KIND_BONUS = { settlement: 0.1, street: 0, landmark: -0.1 };
const MIN_SCORE = 0.15;
/** Suggestions this far behind the best are noise. */
const MAX_LAG = 1;
const STREETS_READ = 24;

/** Finds streets by their words in memory, then the house on disk. */
export class Geocoder {
  private readonly index: AddressIndex;
  private readonly vocabulary: Vocabulary;
  private readonly generic: boolean[];
  private readonly namesByTerm: Namesakes[][];
  private readonly numbers: Uint32Array;
  private readonly houses: BlobReader;

  constructor(
    folder: string,
    private readonly center: LonLat,
  ) {
    this.index = JSON.parse(readFileSync(join(folder, INDEX_FILES.entries), 'utf8')) as AddressIndex;
    this.numbers = new Uint32Array(new Uint8Array(readFileSync(join(folder, INDEX_FILES.numbers))).buffer);
    this.houses = new BlobReader(join(folder, INDEX_FILES.houses));
    this.vocabulary = new Vocabulary(this.index.terms);
    this.generic = this.index.terms.map(isGeneric);
    this.namesByTerm = this.index.terms.map(() => []);
    const names = new Map<string, Namesakes>();
    for (const entry of this.index.entries)
      (names.get(entry.name) ?? names.set(entry.name, []).get(entry.name)!).push(entry);
    for (const namesakes of names.values()) {
      const { terms } = namesakes[0]!;
      // "Road" leads to half the map, so only a name with nothing better, such as "North Avenue", is listed under it.
      const telling = terms.filter((term) => !this.generic[term]);
      for (const term of telling.length > 0 ? telling : terms) this.namesByTerm[term]!.push(namesakes);
    }
  }

  /** Best first. Among equals, the nearest to `near` wins. */
  search(
    query: string,
    { limit = 8, near = this.center }: { limit?: number; near?: LonLat } = {},
  ): Suggestion[] {
    const matches = new Map<Entry, Match>();
    readingsOf(query, this.vocabulary).forEach((words, reading) => {
      for (const match of this.matches(words)) {
        const { entry } = match;
        // Splitting a word must not earn two words' worth.
        if (reading > 0) match.score -= 0.05;
        match.score += KIND_BONUS[entry.kind] + (this.hasNumber(match) ? HAS_NUMBER : 0);
        match.score -= 0.01 * Math.min(1, Math.hypot(entry.center[0] - near[0], entry.center[1] - near[1]));
        if (match.score > (matches.get(entry)?.score ?? 0)) matches.set(entry, match);
      }
    });
    const ranked = [...matches.values()]
      .sort(bestFirst)
      .slice(0, STREETS_READ)
      .flatMap((match) => this.suggestions(match))
      .sort(bestFirst);
    const kept: Scored[] = [];
    for (const next of ranked) {
      if (kept.length === limit || next.score < ranked[0]!.score - MAX_LAG) break;
      const repeats = (other: Scored): boolean =>
        other.label === next.label &&
        (next.precision !== 'address' || metersBetween(other.center, next.center) < 1000);
      if (!kept.some(repeats)) kept.push(next);
    }
    return kept.map(({ label, center, precision }) => ({ label, center, precision }));
  }

  /** Distinct addresses drawn evenly from the map, the same ones for the same seed. Fewer where the map has fewer. */
  sample(count: number, seed: number): KnownAddress[] {
    const total = this.numbers.length;
    const random = seededRandom(seed);
    const drawn = new Set<number>();
    while (drawn.size < Math.min(count, total)) drawn.add(Math.floor(random() * total));
    const streets = this.index.entries.filter((entry) => entry.numbers);
    return [...drawn].map((position) => {
      const entry = streets.findLast(({ numbers }) => numbers![0] <= position)!;
      const [number, lon, lat, town, postcode] = this.housesOf(entry)[position - entry.numbers![0]]!;
      return {
        label: this.label(number, entry, town),
        center: [lon, lat],
        number,
        street: entry.name,
        town,
        postcode,
      };
    });
  }

  close(): void {
    this.houses.close();
  }

  private matches(words: Word[]): Match[] {
    const found: Match[] = [];
    for (const namesakes of this.candidates(words)) {
      const name = matchName(namesakes[0]!.terms, words, this.generic);
      if (!name) continue;
      for (const entry of namesakes) {
        const match = matchEntry(entry, words, name);
        if (match.score >= MIN_SCORE) found.push(match);
      }
    }
    return found;
  }

  private candidates(words: Word[]): Set<Namesakes> {
    const found = new Set<Namesakes>();
    const hasTellingWord = words.some(
      (word) => !word.generic && !word.numeric && word.text.length > 2 && word.fits.size > 0,
    );
    for (const word of words) {
      // Beside a real word, "St" or an initial is not the start of some other name.
      const exactOnly = hasTellingWord && (word.generic || word.text.length <= 2) && !word.numeric;
      for (const [term, fit] of word.fits) {
        if (fit === 1 || !exactOnly) for (const namesakes of this.namesByTerm[term]!) found.add(namesakes);
      }
    }
    return found;
  }

  private hasNumber({ entry: { numbers }, house }: Match): boolean {
    return (
      !!house &&
      !!numbers &&
      this.numbers.subarray(numbers[0], numbers[0] + numbers[1]).includes(numberOf(house))
    );
  }

  private housesOf(entry: Entry): House[] {
    return entry.houses ? (JSON.parse(this.houses.read(entry.houses).toString()) as House[]) : [];
  }

  private label(number: string, entry: Entry, town: string): string {
    return withLocality(houseLabel(number, entry.name, this.index.numberFirst), town);
  }

  private suggestions({ entry, score, house, rest }: Match): Scored[] {
    if (!house) {
      const precision = entry.kind === 'street' ? 'street' : 'place';
      return [{ label: withLocality(entry.name, entry.locality), center: entry.center, precision, score }];
    }
    const houses = this.housesOf(entry);
    const wanted = numberOf(house);
    const alike = houses.filter((_, at) => this.numbers[entry.numbers![0] + at] === wanted);
    const found = alike.map(([number, lon, lat, town, postcode]): Scored => {
      const exact = compact(number) === compact(house);
      // One street may run through several towns, each with its own number 12.
      const own = termsOf(`${town} ${postcode}`);
      const agreeing = rest.filter(({ text }) => own.some((term) => term.startsWith(termOf(text)))).length;
      return {
        label: this.label(number, entry, town),
        center: [lon, lat],
        precision: 'address',
        score: score + agreeing * 0.1 - (exact ? 0 : 0.3),
      };
    });
    if (alike.some(([number]) => compact(number) === compact(house))) return found;
    // The map lacks this house: keep what was typed, and place it by its neighbours.
    const { center, town } = estimate(wanted, houses) ?? {
      center: entry.center,
      town: entry.locality,
    };
    const typed = this.index.numberFirst ? house.toUpperCase() : house;
    return [
      ...found,
      {
        label: this.label(typed, entry, town),
        center,
        precision: 'street',
        score: score - (found.length > 0 ? 0.35 : 0),
      },
    ];
  }
}

function bestFirst(a: { score: number }, b: { score: number }): number {
  return b.score - a.score;
}

function compact(number: string): string {
  return fold(number).replace(/\s|[-/](?=[a-z])/g, '');
}

/** Between the nearest numbers on the same side of the street, or at the nearest number. */
function estimate(number: number, houses: House[]): { center: LonLat; town: string } | undefined {
  const nearest = lowest(houses, ([other]) => Math.abs(numberOf(other) - number));
  if (!nearest) return undefined;
  const side = houses.filter(([other]) => numberOf(other) % 2 === number % 2);
  const below = side.findLast(([other]) => numberOf(other) < number);
  const above = side.find(([other]) => numberOf(other) > number);
  const pointOf = ([, lon, lat]: House): LonLat => [lon, lat];
  if (!below || !above || numberOf(nearest[0]) === number)
    return { center: pointOf(nearest), town: nearest[3] };
  const share = (number - numberOf(below[0])) / (numberOf(above[0]) - numberOf(below[0]));
  return { center: rounded(between(pointOf(below), pointOf(above), share)), town: nearest[3] };
}
