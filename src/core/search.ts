import { containsCjk } from './names';
import { foldJapanese, removeDiacritics, removeInvisibleCharacters } from './textFolding';

/** Japanese and Korean names are written both with and without a space. */
function normalizeSpaces(text: string): string {
  return text
    .trim()
    .replace(/\s+/g, (_spaces, index: number, trimmedText: string) =>
      containsCjk(trimmedText.charAt(index - 1)) ? '' : ' ',
    );
}

/** Folds case, width, Latin diacritics, kana script and the punctuation of a phone number. SQLite can fold none of them. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = removeInvisibleCharacters(text).normalize('NFKC').toLowerCase();
  return normalizeSpaces(foldJapanese(removeDiacritics(lowerCaseText)))
    .replaceAll('’', "'")
    .replace(/(\d)[ ()./-]+(?=\d)/g, '$1');
}

export function matchesSearch(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}

interface SearchableStudent {
  name: string;
  guardianName: string;
  phone: string;
  email: string;
}

export function buildStudentSearchText({ name, guardianName, phone, email }: SearchableStudent): string {
  return [name, guardianName, phone, email].map(normalizeSearchText).join('\n');
}
