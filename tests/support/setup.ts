import { initializeSqlite } from './sqlite';

// Hermes lacks these, so code that uses them has to fail here too.
for (const name of [
  'PluralRules',
  'DisplayNames',
  'supportedValuesOf',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
])
  delete Intl[name];
delete Array.prototype.toSorted;

beforeAll(initializeSqlite);
