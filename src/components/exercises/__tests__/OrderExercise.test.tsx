import { fireEvent, screen, within } from '@testing-library/react-native';

import { openNextLesson } from '@/dev/testing/lessonActions';
import { getTestLesson } from '@/dev/testing/testLesson';

const { getExercise, createExerciseSeed } = getTestLesson('cnc');

function getTiles(testId: 'answer-tiles' | 'bank-tiles') {
  return within(screen.getByTestId(testId)).queryAllByRole('button');
}

function getTileNames(testId: 'answer-tiles' | 'bank-tiles') {
  return getTiles(testId).map((tile) => tile.props.accessibilityLabel);
}

beforeEach(async () => {
  await openNextLesson(createExerciseSeed(getExercise('order')));
});

test('adding, reordering and removing tiles with no pause loses and doubles none', () => {
  const [first, second, third, ...otherNames] = getTileNames('bank-tiles');

  for (let count = 0; count < 3; count++) fireEvent.press(getTiles('bank-tiles')[0]!);
  fireEvent(getTiles('answer-tiles')[2]!, 'accessibilityAction', {
    nativeEvent: { actionName: 'moveBackward' },
  });
  fireEvent.press(getTiles('answer-tiles')[0]!);

  expect(getTileNames('answer-tiles')).toEqual([third, second]);
  expect(getTileNames('bank-tiles')).toEqual([first, ...otherNames]);
});

test('a sentence with too few tiles cannot be checked', () => {
  fireEvent.press(getTiles('bank-tiles')[0]!);

  expect(screen.getByRole('button', { name: 'Kiểm tra' })).toBeDisabled();
});
