import { readFileSync } from 'node:fs';

import { buildLicenses } from '@/scripts/licenses/buildLicenses';
import { getLicenseEntry, getLicenseSections } from '@/src/data/licenses';

test('assets/licenses.json equals the output of "npm run licenses"', () => {
  expect(getLicenseSections()).toEqual(buildLicenses());
});

test.each([
  ['GNU LGPL 3', 'assets/audio/LGPL-3.txt'],
  ['GNU GPL 3', 'assets/audio/GPL-3.txt'],
])('the entry %s has every word of %s', (name, file) => {
  const expectedWords = readFileSync(file, 'utf8').match(/\S+/g);

  expect(getLicenseEntry(name).paragraphs.join(' ').split(' ')).toEqual(expectedWords);
});
