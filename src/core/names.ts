const CJK_CHARACTER = /[\u1100-\u11ff\u3000-\u9fff\uac00-\ud7af\uf900-\ufaff\uff00-\uffef]/;

export function containsCjk(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

/** Returns the initials of the first and last words, or the first character of a Japanese or Korean name. */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  const lastInitial = initials.length > 1 && !containsCjk(name) ? initials[initials.length - 1] : '';
  return `${initials[0] ?? ''}${lastInitial ?? ''}`.toUpperCase();
}
