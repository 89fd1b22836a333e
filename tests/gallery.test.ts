import { readdirSync } from 'node:fs';

import { GALLERY_ENTRIES } from '../e2e/gallery';

test.each(readdirSync('src/screens'))('%s has a gallery entry', (screenName) => {
  expect(GALLERY_ENTRIES.map(({ route }) => route)).toContain(screenName);
});
