import { getLessonOutlines } from '@/src/data/catalog';
import { getDialogue, getExercises, getLesson, getWord } from '@/src/data/packs';
import type { TrackId } from '@/src/domain/course';
import type { Exercise, ExerciseOfType } from '@/src/domain/exercises/exercise';
import type { Outcome } from '@/src/domain/exercises/session';
import { getLessonSteps, type LessonStep, resumeLessonSession } from '@/src/domain/lessonSession';

/** Returns a track's first lesson, with seeds that resume it at a chosen step from Home. */
export function getTestLesson(trackId: TrackId) {
  const lesson = getLesson(getLessonOutlines(trackId)[0]!.id);
  const dialogue = getDialogue(lesson);
  const exercises = getExercises(lesson);
  const steps = getLessonSteps(lesson, dialogue);

  const createSeed = (stepIndex: number, outcomes: Outcome[] = []) => ({
    settings: { activeTrackId: trackId },
    lessonSessions: { [lesson.id]: { ...resumeLessonSession(lesson), stepIndex, outcomes } },
  });

  return {
    lesson,
    dialogue,
    exercises,
    steps,
    words: lesson.wordIds.map(getWord),
    getExercise: <Type extends Exercise['type']>(type: Type) =>
      exercises.find((exercise): exercise is ExerciseOfType<Type> => exercise.type === type)!,
    createStepSeed: (type: LessonStep['type']) =>
      createSeed(steps.findIndex((step) => step.type === type)),
    /** Every exercise before `exercise` counts as answered correctly. */
    createExerciseSeed: (exercise: Exercise) =>
      createSeed(steps.length, Array<Outcome>(exercises.indexOf(exercise)).fill('correct')),
  };
}
