import { foldJapanese } from '../textFolding';
import type { TextRange } from './textRange';

// The patterns apply to the output of foldJapanese, which has no katakana.
const KANJI = '[々\\u3400-\\u9fff\\u{20000}-\\u{2ffff}]';
const KANA = '[ぁ-ゖー]';
const HANGUL = '[가-힣]';
const SINGLE_SCRIPT_SEGMENT = new RegExp(`${KANJI}+|${KANA}+|${HANGUL}+`, 'gu');
const KANA_TEXT = new RegExp(`^${KANA}+$`, 'u');
const HANGUL_TEXT = new RegExp(`^${HANGUL}+$`, 'u');
const JAPANESE_HONORIFIC = 'さん|くん|ちゃん|君|様';
const JAPANESE_PARTICLE = '[はがのにともをへ]';
const KOREAN_NAME_SUFFIX = '이| ?학생';

/** Nothing marks where the family name ends in a name of one segment, so each possible split counts. */
function listPossibleParts(segment: string): string[] {
  const characters = [...segment];
  // A Korean family name has one syllable or two, and is not used alone.
  if (HANGUL_TEXT.test(segment)) return [segment.slice(1), segment.slice(-2)].filter((part) => part !== '');
  if (KANA_TEXT.test(segment)) return [];
  const minLength = characters.length > 3 ? 2 : 1;
  return characters
    .slice(1)
    .flatMap((_, index) => [characters.slice(0, index + 1), characters.slice(index + 1)])
    .filter((part) => part.length >= minLength)
    .map((part) => part.join(''));
}

/** Returns the whole name without spaces, then its parts. */
function listSpellings(name: string): string[] {
  const segments = foldJapanese(name).match(SINGLE_SCRIPT_SEGMENT) ?? [];
  if (segments.length === 0) return [];
  return [segments.join(''), ...(segments.length === 1 ? segments.flatMap(listPossibleParts) : segments)];
}

/** A short spelling also occurs inside other words, so it needs the context of a name. */
function toPattern(spelling: string): string {
  const characters = [...spelling];
  if (characters.length === 1) {
    return HANGUL_TEXT.test(spelling)
      ? `(?<!${HANGUL})${spelling}(?=${KOREAN_NAME_SUFFIX})`
      : `(?<!${KANJI}|お)${spelling}(?=${JAPANESE_HONORIFIC})`;
  }
  if (characters.length > 2) return characters.join('[ \u3000・]?');
  return KANA_TEXT.test(spelling)
    ? `${spelling}(?=${JAPANESE_HONORIFIC}|${JAPANESE_PARTICLE}|(?!${KANA}))`
    : spelling;
}

/** Returns the ranges of `text` that refer to `name` in Japanese or Korean, other than by parts of `keptName`. */
export function findCjkMentions(text: string, name: string, keptName: string): TextRange[] {
  const hiddenSpellings = listSpellings(name);
  if (hiddenSpellings.length === 0) return [];
  const keptSpellings = listSpellings(keptName);
  // The longest spelling wins, so that a hidden part is not found inside the kept name.
  const pattern = [...hiddenSpellings, ...keptSpellings]
    .sort((left, right) => right.length - left.length)
    .map(toPattern)
    .join('|');

  return [...foldJapanese(text).matchAll(new RegExp(pattern, 'gu'))]
    .filter(([mention]) => !keptSpellings.includes(mention.replace(/[\s・]/g, '')))
    .map(({ 0: mention, index }) => ({ startIndex: index, endIndex: index + mention.length }));
}
