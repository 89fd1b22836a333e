import fc from 'fast-check';

import { createJsonSplitter } from './jsonSplitter';

const LIMITS = { maxDepth: 5, maxLength: 1000 };

test('the elements are the same wherever the stream is cut', () => {
  const text = fc.string({ unit: fc.constantFrom('"', '\\', '{', '}', '[', ']', ',', 'a') });
  fc.assert(
    fc.property(
      fc.array(fc.record({ text, list: fc.array(text) }, { noNullPrototype: true })),
      fc.integer({ min: 1, max: 40 }),
      (items, chunkLength) => {
        const splitter = createJsonSplitter(LIMITS);
        const chunks = JSON.stringify({ items }).match(new RegExp(`.{1,${chunkLength}}`, 'g'));

        expect(chunks.flatMap(splitter.write).map((json) => JSON.parse(json))).toEqual(items);
      },
    ),
    { seed: 1 },
  );
});

test('the envelope has null for each element', () => {
  const splitter = createJsonSplitter(LIMITS);

  splitter.write('{"name":"[{","items":[{"a":1}, {"b":[2]}]}');

  expect(splitter.end()).toBe('{"name":"[{","items":[null, null]}');
});

test('a truncated document has no envelope', () => {
  const splitter = createJsonSplitter(LIMITS);

  splitter.write('{"items":[{"a":1}');

  expect(splitter.end()).toBeNull();
});

test('nesting beyond maxDepth is refused', () => {
  expect(() => createJsonSplitter(LIMITS).write('[[[[[[')).toThrow('maxDepth 5');
});

test('an element beyond maxLength is refused before it ends', () => {
  expect(() => createJsonSplitter(LIMITS).write(`{"items":[{"a":"${'a'.repeat(1000)}`)).toThrow(
    'maxLength 1000',
  );
});
