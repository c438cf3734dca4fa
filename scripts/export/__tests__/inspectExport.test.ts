import { findViolations } from '@/scripts/export/inspectExport';

const cleanExport = {
  platform: 'android',
  bundleMb: 8,
  totalMb: 48,
  sources: ['/src/App.tsx', '/node_modules/library/dev/index.js'],
};

test('an export within its budgets and without dev modules passes', () => {
  expect(findViolations(cleanExport)).toEqual([]);
});

test.each([
  [
    { sources: ['/src/App.tsx', '/dev/sampleProgress.ts'] },
    'the bundle contains /dev/sampleProgress.ts',
  ],
  [{ sources: ['src/App.tsx'] }, 'the source map lacks /src/App.tsx'],
  [{ bundleMb: 8.1 }, 'bundleMb 8.1 exceeds 8'],
  [{ totalMb: 48.1 }, 'totalMb 48.1 exceeds 48'],
])('an export with %j fails', (changes, expectedViolation) => {
  expect(findViolations({ ...cleanExport, ...changes })).toEqual([expectedViolation]);
});
