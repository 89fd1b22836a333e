const CJK_CHARACTER = /[\u1100-\u11ff\u3000-\u9fff\uac00-\ud7af\uf900-\ufaff\uff00-\uffef]/;

export function containsCjk(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

/** Returns the initials of the first and last words, or the first character of a Japanese or Korean name. */
export function getInitials(name: string): string {
  const [firstWord = name, ...otherWords] = name.replace(/\(.*\)/, '').match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const lastWord = otherWords.filter((word) => /^\p{L}/u.test(word)).pop();
  const words = lastWord === undefined || containsCjk(name) ? [firstWord] : [firstWord, lastWord];
  return words
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}
