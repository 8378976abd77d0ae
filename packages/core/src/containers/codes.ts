export const MOST_AT_ONCE = 1000;

const NUMBERED = /^(.*?)(\d{1,15})$/;

/** Each number from `first` to `last`, with the same prefix and leading zeros. Otherwise, why not. */
export function codeRange(first: string, last: string): { codes: string[]; problem?: string } {
  if (!last || last === first) return { codes: [first] };
  const [, prefix, from] = NUMBERED.exec(first) ?? [];
  const [, lastPrefix, to] = NUMBERED.exec(last) ?? [];
  if (!from || !to) return { codes: [], problem: 'For a range, both must end in a number' };
  if (lastPrefix && lastPrefix !== prefix) return { codes: [], problem: 'Start both with the same letters' };
  const length = Number(to) - Number(from) + 1;
  if (length < 1) return { codes: [], problem: 'This is lower than the first number' };
  if (length > MOST_AT_ONCE)
    return { codes: [], problem: `That is ${length} containers. Add up to ${MOST_AT_ONCE} at once` };
  return {
    codes: Array.from({ length }, (_, at) => prefix + String(Number(from) + at).padStart(from.length, '0')),
  };
}
