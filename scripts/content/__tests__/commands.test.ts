import { buildTestCourse } from '@/scripts/content/__tests__/testCourse';
import { printLessons, validateTrack, writeOutput } from '@/scripts/content/commands';

const contentWithBrokenQc = buildTestCourse({ 'qc/track.yaml': 'title: [' });
const expectedQcErrors = [expect.stringContaining('qc/track.yaml:1: invalid YAML')];

test('validating a track ignores the problems of other tracks', () => {
  expect(validateTrack(contentWithBrokenQc, 'cnc')).toEqual({
    errors: [],
    output: 'cnc is valid: 1 lessons, 8 words, 9 exercises',
  });
});

test('validating a track reports its own problems', () => {
  expect(validateTrack(contentWithBrokenQc, 'qc').errors).toEqual(expectedQcErrors);
});

test('validating an unknown track lists the valid IDs', () => {
  expect(validateTrack(contentWithBrokenQc, 'welding').errors).toEqual([
    'trackId must be one of basics, electronics, cnc, qc, got "welding"',
  ]);
});

test('the build fails on a problem in any track', async () => {
  expect(await writeOutput(contentWithBrokenQc)).toEqual({ errors: expectedQcErrors });
});

test('a printed lesson has the gloss of each word of a line', () => {
  const { output } = printLessons(contentWithBrokenQc, ['cnc-report-fault']);
  expect(output).toContain('组长 tổ trưởng | 机器 máy móc | 报警 báo lỗi | 了 rồi');
});

test('printing an unknown lesson is an error', () => {
  expect(printLessons(contentWithBrokenQc, ['cnc-welding']).errors).toEqual([
    expect.stringContaining('"cnc-welding" is unknown'),
  ]);
});
