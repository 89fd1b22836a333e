import { containsCjk } from './names';

const WORD = /[\p{L}\p{M}]+/gu;
const HYPHENATED_WORD = /[\p{L}\p{M}]+(?:-[\p{L}\p{M}]+)+/gu;
const THREE_SYLLABLE_KOREAN_NAME = /^[\uac00-\ud7af]{3}$/;
const MIN_NAME_PART_LENGTH = 2;

function removeDiacritics(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd')
    .replace(/Đ/g, 'D')
    .normalize('NFC');
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Returns the spellings by which a text could refer to the person called `name`. */
function listNameParts(name: string): string[] {
  const words = name.match(WORD) ?? [];
  if (containsCjk(name)) {
    // A Korean name has no space, and its given name follows a family name of one syllable.
    const givenNames = THREE_SYLLABLE_KOREAN_NAME.test(name) ? [name.slice(1)] : [];
    return [words.join(''), ...words, ...givenNames].filter((part) => part.length >= MIN_NAME_PART_LENGTH);
  }
  // Only capitalized spellings count, so that "will" and "de" remain ordinary words.
  return [...words, ...(name.match(HYPHENATED_WORD) ?? [])]
    .filter((word) => word.length >= MIN_NAME_PART_LENGTH)
    .flatMap((word) => [capitalizeWord(word), word.toUpperCase()])
    .flatMap((word) => [word, removeDiacritics(word)]);
}

interface RedactionOptions {
  hiddenNames: readonly string[];
  /** Its parts stay even if a hidden name shares them, as a sibling's surname does. */
  keptName: string;
  placeholder: string;
}

/** Replaces each mention of one of `hiddenNames`, in full or in part, with `placeholder`. */
export function redactNames(text: string, { hiddenNames, keptName, placeholder }: RedactionOptions): string {
  const keptParts = new Set(listNameParts(keptName));
  const patterns = hiddenNames
    .flatMap(listNameParts)
    .filter((part) => !keptParts.has(part))
    .sort((left, right) => right.length - left.length)
    // Japanese and Korean attach particles to a name, so only cased letters delimit a word.
    .map((part) => (containsCjk(part) ? part : `${part}(?![\\p{Ll}\\p{Lu}\\p{M}])`));
  if (patterns.length === 0) return text;

  const namePart = `(?:${patterns.join('|')})`;
  const mention = new RegExp(`${namePart}(?:[ '’-]${namePart})*`, 'gu');
  return text.replace(mention, (match: string, offset: number) => {
    const isInsideWord = !containsCjk(match) && /[\p{Ll}\p{Lu}]/u.test(text.charAt(offset - 1));
    return isInsideWord ? match : placeholder;
  });
}
