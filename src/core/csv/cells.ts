// A spreadsheet evaluates text that starts with a formula character, and converts text that looks like a
// number or date, which drops a phone number's leading zero. A leading apostrophe prevents both. Text that
// already has apostrophes in that position gets one more, so that unescapeCell restores it exactly.
const CONVERTIBLE_TEXT = /^'*(?:[=+\-@＝＋－＠\t\r]|\d[\d.,/-]*$)/;

export function escapeCell(text: string): string {
  return CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

/** Also reads `="0901234567"`, which other programs write to keep a leading zero. */
export function unescapeCell(text: string): string {
  if (text.startsWith("'") && CONVERTIBLE_TEXT.test(text)) return text.slice(1);
  return text.replace(/^="([^"]*)"$/, '$1');
}
