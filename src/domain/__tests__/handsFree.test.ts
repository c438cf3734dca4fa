import { calculatePlaylistMinutes, getCycle } from '@/src/domain/handsFree';

const clip = { audioFile: 'line.mp3', durationMs: 1500 };
const settings = { audioSpeed: 1, longRepeatPause: false } as const;

test('a cycle is the clip, a pause longer than the clip, the clip again and a gap', () => {
  expect(getCycle(clip, settings).map((step) => step.audioFile)).toEqual([
    'line.mp3',
    'silence_3000.mp3',
    'line.mp3',
    'silence_1000.mp3',
  ]);
});

test('the long pause setting lengthens the pause', () => {
  expect(getCycle(clip, { ...settings, longRepeatPause: true })[1]?.durationMs).toBe(6000);
});

test('the slow speed applies to speech and not to silence', () => {
  expect(getCycle(clip, { ...settings, audioSpeed: 0.75 }).map((step) => step.rate)).toEqual([
    0.75, 1, 0.75, 1,
  ]);
});

test('the slow speed lengthens the pause with the speech', () => {
  const longClip = { ...clip, durationMs: 2000 };

  expect(getCycle(longClip, { ...settings, audioSpeed: 0.75 })[1]?.durationMs).toBe(4000);
});

test('a playlist’s length is rounded up to whole minutes', () => {
  expect(calculatePlaylistMinutes(Array(9).fill(clip), settings)).toBe(2);
});
