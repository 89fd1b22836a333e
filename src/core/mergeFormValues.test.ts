import { mergeFormValues } from './mergeFormValues';

test('an edited field is kept while its unedited sibling is refreshed', () => {
  const base = { lesson: { topic: '', note: '' } };
  const current = { lesson: { topic: '', note: 'Typed' } };
  const latest = { lesson: { topic: 'Fractions', note: 'Saved' } };

  expect(mergeFormValues(base, current, latest)).toEqual({ lesson: { topic: 'Fractions', note: 'Typed' } });
});

test('an unedited array is refreshed', () => {
  expect(mergeFormValues({ ids: ['a'] }, { ids: ['a'] }, { ids: ['b'] })).toEqual({ ids: ['b'] });
});

test('unparsable input in an empty field counts as an edit', () => {
  expect(mergeFormValues({ amount: null }, { amount: NaN }, { amount: 5 })).toEqual({ amount: NaN });
});
