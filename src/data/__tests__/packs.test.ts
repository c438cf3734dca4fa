import { getLessonOutlines } from '@/src/data/catalog';
import {
  getAllWords,
  getDialogue,
  getExercises,
  getLesson,
  getWord,
  getWords,
} from '@/src/data/packs';
import { TRACK_IDS } from '@/src/domain/course';

test('gets a word by its ID', () => {
  expect(getWord('电阻')).toMatchObject({
    traditional: '電阻',
    pinyin: 'diànzǔ',
    audioFile: 'dian4zu3.mp3',
  });
});

test('getWord names an unknown ID', () => {
  expect(() => getWord('熊猫')).toThrow('Unknown wordId "熊猫"');
});

test.each(TRACK_IDS)('every %s lesson resolves its dialogue and exercises', (trackId) => {
  for (const { id } of getLessonOutlines(trackId)) {
    const lesson = getLesson(id);
    expect(getDialogue(lesson).id).toBe(lesson.dialogueId);
    expect(getExercises(lesson).map((exercise) => exercise.id)).toEqual(lesson.exerciseIds);
  }
});

test("a track's words include those that another track defines", () => {
  expect(getWords('cnc').some((word) => word.trackId !== 'cnc')).toBe(true);
});

test('getAllWords has each word of the tracks once', () => {
  expect(getAllWords()).toHaveLength(
    new Set(TRACK_IDS.flatMap((trackId) => getWords(trackId))).size,
  );
});

test('loads only the pack that a look-up needs', () => {
  const loadQcPack = jest.fn();
  jest.resetModules();
  jest.doMock('@/assets/content/qc.json', loadQcPack);

  jest
    .requireActual<typeof import('@/src/data/packs')>('@/src/data/packs')
    .getLesson('basics-greetings');

  expect(loadQcPack).not.toHaveBeenCalled();
});
