export interface JsonSplitterLimits {
  maxDepth: number;
  /** In UTF-16 code units, for each element and for the envelope. */
  maxLength: number;
}

export interface JsonSplitter {
  /** Returns the text of each element that `text` completes. Throws a RangeError above a limit. */
  write(text: string): string[];
  /** Returns the document with `null` for each element, or null if it ended inside an object or array. */
  end(): string | null;
}

/** The root is at depth 1 and its members at depth 2. */
const ELEMENT_DEPTH = 3;

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const LEFT_BRACKET = 0x5b;
const RIGHT_BRACKET = 0x5d;
const LEFT_BRACE = 0x7b;
const RIGHT_BRACE = 0x7d;

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text.charCodeAt(index - backslashCount - 1) === BACKSLASH) backslashCount += 1;
  return backslashCount % 2 === 1;
}

/**
 * Splits a streamed document of the form `{"key": 1, "list": [{...}, {...}]}` into the elements of its
 * list and the envelope around them. It only finds boundaries, and leaves the syntax to JSON.parse,
 * which is about ten times as fast as a streaming parser written in JavaScript.
 */
export function createJsonSplitter({ maxDepth, maxLength }: JsonSplitterLimits): JsonSplitter {
  let envelope = '';
  /** The text since the last element boundary. */
  let pendingText = '';
  let depth = 0;
  let isInString = false;

  function checkLength(text: string): string {
    if (text.length > maxLength) throw new RangeError(`JSON value length exceeds maxLength ${maxLength}`);
    return text;
  }

  function write(text: string): string[] {
    const buffer = pendingText + text;
    const elements: string[] = [];
    let startIndex = 0;
    for (let index = pendingText.length; index < buffer.length; index += 1) {
      if (isInString) {
        index = buffer.indexOf('"', index);
        if (index === -1) break;
        isInString = isEscaped(buffer, index);
        continue;
      }
      const code = buffer.charCodeAt(index);
      if (code === QUOTE) {
        isInString = true;
      } else if (code === LEFT_BRACE || code === LEFT_BRACKET) {
        depth += 1;
        if (depth > maxDepth) throw new RangeError(`JSON nesting exceeds maxDepth ${maxDepth}`);
        if (depth === ELEMENT_DEPTH) {
          envelope = checkLength(`${envelope}${buffer.slice(startIndex, index)}null`);
          startIndex = index;
        }
      } else if (code === RIGHT_BRACE || code === RIGHT_BRACKET) {
        if (depth === ELEMENT_DEPTH) {
          elements.push(checkLength(buffer.slice(startIndex, index + 1)));
          startIndex = index + 1;
        }
        depth -= 1;
      }
    }
    pendingText = checkLength(buffer.slice(startIndex));
    return elements;
  }

  return { write, end: () => (depth > 0 ? null : envelope + pendingText) };
}
