import type { Option } from '../records';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** Matches "Option B", "B" and "B · Tall tower", but not "A tall tower". */
const LETTERED_NAME = /^(?:Option )?([A-Z]{1,2})(?:$|[:.] | [·–-] )/;

/** Returns A to Z, then AA, AB and so on. */
function getLetters(index: number): string {
  return (ALPHABET[Math.floor(index / ALPHABET.length) - 1] ?? '') + ALPHABET[index % ALPHABET.length];
}

function findLetters(name: string): string | undefined {
  return LETTERED_NAME.exec(name)?.[1];
}

/** Returns "Option B" for a second option, and so on, skipping the letters that `options` use. */
export function suggestOptionName(options: readonly Pick<Option, 'name'>[]): string {
  const usedLetters = new Set(options.map((option) => findLetters(option.name)));
  let index = options.length;
  while (usedLetters.has(getLetters(index))) index++;
  return `Option ${getLetters(index)}`;
}

/** Returns the letter that `name` starts with when no other of `options` has it, or else the whole name. */
export function abbreviateOptionName(name: string, options: readonly Pick<Option, 'name'>[]): string {
  const letters = findLetters(name);
  const useCount = options.filter((option) => findLetters(option.name) === letters).length;
  return letters && useCount <= 1 ? letters : name;
}
