import { getLesson } from '@/src/data/packs';
import { lessonSchema } from '@/src/domain/course';

const lesson = getLesson('basics-greetings');

test('a lesson with 10 exercises is accepted', () => {
  const exerciseIds = Array(10).fill('id');

  expect(lessonSchema.parse({ ...lesson, exerciseIds })).toMatchObject({ exerciseIds });
});

test('a lesson with 11 exercises is rejected', () => {
  const exerciseIds = Array(11).fill('id');

  expect(() => lessonSchema.parse({ ...lesson, exerciseIds })).toThrow('exerciseIds');
});

test.each([4, 11])('a lesson of %i minutes is rejected', (estMinutes) => {
  expect(() => lessonSchema.parse({ ...lesson, estMinutes })).toThrow('estMinutes');
});
