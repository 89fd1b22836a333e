import { removeDiacritics } from '../textFolding';
import type { TextRange } from './textRange';

/** Only cased letters, because Japanese and Korean attach particles to a name without a space. */
const WORD = /[\p{Ll}\p{Lu}\p{M}]+/gu;
const HYPHENATED_WORD = /[\p{Ll}\p{Lu}\p{M}]+(?:-[\p{Ll}\p{Lu}\p{M}]+)+/gu;
/** Grave, circumflex, breve, hook, horn, dot below and đ, none of which Spanish has. */
const VIETNAMESE_DIACRITIC = /\u0300|\u0302|\u0306|\u0309|\u031b|\u0323|đ/i;
/** "Tiếng Anh" is the English language, whoever is called Anh. */
const LANGUAGE_PREFIX = /tiếng $/i;

/** They connect the parts of a name, and identify nobody. */
const PARTICLES = ['de', 'del', 'la', 'las', 'los', 'van', 'von', 'văn', 'thị'];
const NAME_PART_SEPARATOR = new RegExp(`^[ '’-](?:(?:${PARTICLES.join('|')}) )*$`, 'i');

/** English and Spanish words that are also names, or Vietnamese names without their diacritics. */
const DICTIONARY_WORDS = new Set(
  `an art bill chase dawn do drew faith grace hope joy mark max may page park ray rose summer the to will
   alba blanca clara julio le leo luz mar marco paz rosa sol victoria`.split(/\s+/),
);

interface WordRun extends TextRange {
  words: string[];
}

function toFoldedKey(word: string): string {
  return removeDiacritics(word).toLowerCase();
}

/** Joins each hyphenated word too, so that Ji-woo is found as Jiwoo. The given name comes first. */
function listNameWords(name: string): string[] {
  const words = name.toLowerCase().match(WORD) ?? [];
  const hyphenatedWords = name.toLowerCase().match(HYPHENATED_WORD) ?? [];
  return [
    // As the last word, Văn is a given name.
    ...words.filter((word, index) => index === words.length - 1 || !PARTICLES.includes(word)),
    ...hyphenatedWords.map((word) => word.replaceAll('-', '')),
  ];
}

/** Vietnamese diacritics distinguish words, so such a name matches only with its own or with none. */
function createWordMatcher(nameWords: string[], isVietnamese: boolean): (word: string) => boolean {
  const foldedKeys = nameWords.map(toFoldedKey);
  if (!isVietnamese) return (word) => foldedKeys.includes(toFoldedKey(word));
  const spellings = [...nameWords, ...foldedKeys.filter((key) => !DICTIONARY_WORDS.has(key))];
  return (word) => spellings.includes(word.toLowerCase());
}

/** Groups the adjacent words of `text` that satisfy `isNameWord`. */
function listWordRuns(text: string, isNameWord: (word: string) => boolean): WordRun[] {
  const runs: WordRun[] = [];
  for (const { 0: word, index } of text.matchAll(WORD)) {
    if (!isNameWord(word)) continue;
    const endIndex = index + word.length;
    const lastRun = runs[runs.length - 1];
    if (lastRun && NAME_PART_SEPARATOR.test(text.slice(lastRun.endIndex, index))) {
      lastRun.words.push(word);
      lastRun.endIndex = endIndex;
    } else {
      runs.push({ words: [word], startIndex: index, endIndex });
    }
  }
  return runs;
}

/** Returns the ranges of `text` that refer to `name` in a cased script, other than by parts of `keptName`. */
export function findLatinMentions(text: string, name: string, keptName: string): TextRange[] {
  const isVietnamese = VIETNAMESE_DIACRITIC.test(name.normalize('NFD'));
  const nameWords = listNameWords(name);
  const isKeptWord = createWordMatcher(listNameWords(keptName), isVietnamese);
  const givenNameKey = toFoldedKey(nameWords[0] ?? '');

  /** A lone word in lower case counts only as a given name with no other meaning. Vietnamese names all have one. */
  function isNameByItself(word: string): boolean {
    if (word !== word.toLowerCase()) return true;
    return !isVietnamese && toFoldedKey(word) === givenNameKey && !DICTIONARY_WORDS.has(word);
  }

  return listWordRuns(text, createWordMatcher(nameWords, isVietnamese))
    .filter(({ words }) => words.some((word) => word.length > 1 && !isKeptWord(word)))
    .filter(({ words }) => words.length > 1 || words.some(isNameByItself))
    .filter(({ startIndex }) => !LANGUAGE_PREFIX.test(text.slice(0, startIndex)));
}
