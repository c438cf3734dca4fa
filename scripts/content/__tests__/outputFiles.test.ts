import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  compareClips,
  findStaleFiles,
  formatJson,
  writeOutputFiles,
} from '@/scripts/content/outputFiles';

let directory: string;
let file: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'output-'));
  file = path.join(directory, 'content', 'pack.json');
});
afterEach(() => rmSync(directory, { recursive: true }));

test('a missing file is stale', () => {
  expect(findStaleFiles({ [file]: Buffer.from('new') })).toEqual([file]);
});

test('a file with other contents is stale', () => {
  writeOutputFiles({ [file]: Buffer.from('old') });
  expect(findStaleFiles({ [file]: Buffer.from('new') })).toEqual([file]);
});

test('a written file is not stale', () => {
  const files = { [file]: Buffer.from('new') };
  writeOutputFiles(files);
  expect(findStaleFiles(files)).toEqual([]);
});

test('finds missing and orphaned clips, and ignores other files', () => {
  for (const name of ['dao1.mp3', 'duan4.mp3', 'LICENSE.txt']) {
    writeFileSync(path.join(directory, name), '');
  }
  expect(compareClips(directory, ['dao1.mp3', 'bie2.mp3'])).toEqual({
    missingFiles: ['bie2.mp3'],
    orphanedFiles: ['duan4.mp3'],
  });
});

test('formatted JSON parses to the original value', () => {
  const value = { track: { id: 'cnc', order: 3 }, words: [{ id: '刀', note: '"\n' }], units: [] };
  expect(JSON.parse(formatJson(value))).toEqual(value);
});
