const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Folds case, width, Latin diacritics and kana script, none of which SQLite can do without ICU. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/đ/g, 'd')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
    .replace(/\u2019/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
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
  return [name, guardianName, phone, phone.replace(/\D/g, ''), email].map(normalizeSearchText).join('\n');
}
