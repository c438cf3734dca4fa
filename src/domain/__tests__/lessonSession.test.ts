import { getDialogue, getLesson } from '@/src/data/packs';
import { getLessonSteps, resumeLessonSession } from '@/src/domain/lessonSession';

const firstLesson = getLesson('basics-greetings');

test('a lesson shows its words, then its tip, then each dialogue line', () => {
  const dialogue = getDialogue(firstLesson);

  const stepTypes = getLessonSteps(firstLesson, dialogue).map((step) => step.type);

  expect(stepTypes).toEqual([
    ...Array(8).fill('word'),
    'tip',
    ...dialogue.lines.map(() => 'dialogue'),
  ]);
});

test('a saved session resumes at its step', () => {
  const savedSession = { ...resumeLessonSession(firstLesson), stepIndex: 5 };

  expect(resumeLessonSession(firstLesson, savedSession).stepIndex).toBe(5);
});

test('a session saved before the lesson changed starts again', () => {
  const savedSession = { ...resumeLessonSession(firstLesson), stepIndex: 5 };
  const changedLesson = { ...firstLesson, contentVersion: firstLesson.contentVersion + 1 };

  expect(resumeLessonSession(changedLesson, savedSession).stepIndex).toBe(0);
});
