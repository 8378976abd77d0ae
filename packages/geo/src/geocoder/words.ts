/** Each group is one word in its spellings. The first stands for the rest. */
const STREET_TYPES = `
  st street saint sankt str strasse; rd road; ave avenue av avenida avda; blvd boulevard bd boul; dr drive doctor doktor drv;
  ln lane; ct court crt; pl place platz plaza plz; cir circle circ crcl; ter terrace terr tce; pkwy parkway pky; hwy highway;
  trl trail tr; sq square; cres crescent; cl close; aly alley; expy expressway; fwy freeway; tpke turnpike; xing crossing;
  cv cove; way wy; pike pk; rte route rt; gdns gardens; gr grove grv; pde parade; rue; ch chemin; imp impasse; via v;
  vle viale; pza piazza pzza; ple piazzale; cso corso; lgo largo; calle; rua; weg; gasse`;
const DIRECTIONS =
  'n north; s south san; e east; w west; ne northeast; nw northwest; se southeast; sw southwest';
const OTHERS = `
  mt mount; mtn mountain; ft fort; hts heights hgts; pt point; ctr center centre; spg spring; spgs springs; vly valley;
  crk creek; rdg ridge; lk lake; mnr manor; jr junior; co county; ste sainte; 1st first; 2nd second; 3rd third;
  4th fourth; 5th fifth; 6th sixth; 7th seventh; 8th eighth; 9th ninth; 10th tenth; 11th eleventh; 12th twelfth`;

const LETTERS: Record<string, string> = { ß: 'ss', æ: 'a', ø: 'o', œ: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Lower case without accents. "Mühle", "Muehle" and "Muhle" come out alike. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[ßæøœłđı]/g, (letter) => LETTERS[letter]!)
    .replace(/([aou])e+/g, '$1');
}

function groups(text: string): string[][] {
  return text.split(';').map((group) => fold(group).trim().split(/\s+/));
}

const SPELLINGS = new Map(
  groups([STREET_TYPES, DIRECTIONS, OTHERS].join(';')).flatMap((group) => group.map((word) => [word, group])),
);
const GENERIC = new Set(groups(`${STREET_TYPES};${DIRECTIONS}`).map((group) => group[0]));

/** Folded words. A house number such as "12-14" or "7/2" stays one word. */
export function wordsOf(text: string): string[] {
  const plain = fold(text)
    .replace(/['’`]s\b/g, 's')
    .replace(/\b(p|c|v|l)\.(zza|za|le|so|go)\b/g, '$1$2');
  return plain.match(/\d+[a-z]?(?:[-/]\d+[a-z]?)+|[\p{L}\p{N}]+/gu) ?? [];
}

/** The one form under which all spellings of a word are indexed. */
export function termOf(word: string): string {
  return SPELLINGS.get(word)?.[0] ?? word.replace(/(.)strasse$/, '$1str');
}

/** What someone may be typing, or mistyping, when they mean `term`. */
export function spellingsOf(term: string): string[] {
  return SPELLINGS.get(term) ?? (term.endsWith('str') ? [term, `${term}asse`] : [term]);
}

export function termsOf(text: string): string[] {
  return wordsOf(text).map(termOf);
}

/** "Road" or "North": a word that does not name a street by itself. */
export function isGeneric(term: string): boolean {
  return GENERIC.has(term);
}

/** Whether a street is named in English or French, where the house number comes first. */
export function takesNumberFirst(street: string): boolean {
  return /\s(st|street|rd|road|ave|avenue|dr|drive|ln|lane|ct|court|way|close|place|blvd)\b|^(rue|avenue|chemin|impasse|route|allée) /i.test(
    street,
  );
}

/** The digits that a house number starts with, or 0. */
export function numberOf(house: string): number {
  return Number(/\d{1,8}/.exec(house)?.[0] ?? 0);
}
