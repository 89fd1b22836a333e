import { CATALOGUES, createI18n } from '.';

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language, hasSingularForms) {
  const messages = flattenMessages(CATALOGUES[language]).filter(
    ([key]) => hasSingularForms || !key.endsWith('_one'),
  );
  return Object.fromEntries(
    messages.map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );
}

test.each([
  ['es', true],
  ['vi', false],
  ['ja', false],
  ['ko', false],
])('%s has the keys and placeholders of English', (language, hasSingularForms) => {
  expect(getPlaceholdersByKey(language, hasSingularForms)).toEqual(
    getPlaceholdersByKey('en', hasSingularForms),
  );
});

test.each([
  ['en', '1 session'],
  ['es', '1 clase'],
  ['vi', '1 buổi'],
  ['ja', '1回'],
  ['ko', '1회'],
])('%s has a form for a count of 1 without native plural rules', (language, expected) => {
  expect(createI18n(language).t('common.sessionCount', { count: 1 })).toBe(expected);
});

test('text typed by the user is not interpolated again', () => {
  expect(createI18n('en').t('common.makeupName', { name: '{{name}} $t(common.save) $&' })).toBe(
    '{{name}} $t(common.save) $& · make-up',
  );
});
