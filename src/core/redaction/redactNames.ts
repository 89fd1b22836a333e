import { findCjkMentions } from './cjkMentions';
import { findLatinMentions } from './latinMentions';

interface RedactionOptions {
  hiddenNames: readonly string[];
  /** Its parts stay even if a hidden name shares them, as a sibling's surname does. */
  keptName: string;
  placeholder: string;
}

/** Replaces each mention of one of `hiddenNames`, in full or in part, with `placeholder`. */
export function redactNames(text: string, { hiddenNames, keptName, placeholder }: RedactionOptions): string {
  const mentions = hiddenNames
    .flatMap((name) => [...findLatinMentions(text, name, keptName), ...findCjkMentions(text, name, keptName)])
    .sort((left, right) => left.startIndex - right.startIndex);

  let redactedText = '';
  let nextIndex = 0;
  for (const { startIndex, endIndex } of mentions) {
    // Mentions overlap where two hidden names share a part.
    if (startIndex >= nextIndex) redactedText += text.slice(nextIndex, startIndex) + placeholder;
    nextIndex = Math.max(nextIndex, endIndex);
  }
  return redactedText + text.slice(nextIndex);
}
