const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Keeps kana voicing marks and Hangul syllables, which are not in the Latin range of combining marks. */
export function removeDiacritics(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replaceAll('đ', 'd')
    .replaceAll('Đ', 'D');
}

/** Maps katakana to hiragana, and two variant kanji of common surnames to their usual form. Keeps the length. */
export function foldJapanese(text: string): string {
  return text
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
    .replaceAll('髙', '高')
    .replaceAll('﨑', '崎');
}

/** Removes the zero-width spaces and direction marks that come with text copied from a chat or contact card. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '');
}
