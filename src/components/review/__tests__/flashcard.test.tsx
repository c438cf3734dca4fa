import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  pressElement,
  readStoredData,
  waitForIdle,
} from '@/dev/testing/renderApp';
import { openReview, reviewCard } from '@/dev/testing/reviewActions';
import { createDeckSeed } from '@/dev/testing/testCards';
import { NOW_MS } from '@/dev/testing/testClock';
import type { TestServices } from '@/dev/testing/testServices';
import { getWord } from '@/src/data/packs';

const word = getWord('小心');
const nextWord = getWord('图纸');

let services: TestServices;

beforeEach(async () => {
  services = await openReview(createDeckSeed([word.id, nextWord.id], NOW_MS));
});

type GetElement = () => Parameters<typeof pressElement>[0];

/** `getSecondTarget` returns the element that has replaced the first under the finger. */
async function tapTwice(getFirstTarget: GetElement, getSecondTarget: GetElement) {
  await userEvent.press(getFirstTarget());
  await advanceTime(100);
  await userEvent.press(getSecondTarget());
  await waitForIdle();
}

const getFront = () => screen.getByTestId('flashcard-front');
const getBack = () => screen.getByTestId('flashcard-back');
const getFlipButton = () => screen.getByRole('button', { name: 'Xem nghĩa' });
const getGoodButton = () => screen.getByRole('button', { name: /^Nhớ,/ });

test('the front plays its word', () => {
  expect(services.audio.playingFile).toBe(word.audioFile);
});

test('the front shows neither pinyin nor meaning', () => {
  expect(screen.getByLabelText(word.hanzi)).toBeOnTheScreen();
  expect(screen.queryByText('xiǎo')).toBeNull();
  expect(screen.queryByText(word.meaningVi)).toBeNull();
});

test('the readings can be shown without flipping', async () => {
  await pressButton('Hiện phiên âm');

  expect(screen.getByText('xiǎo')).toBeOnTheScreen();
  expect(screen.getByText(word.viReading!)).toBeOnTheScreen();
  expect(screen.queryByText(word.meaningVi)).toBeNull();
});

test('shown pinyin stays shown on the next card', async () => {
  await pressButton('Hiện phiên âm');

  await reviewCard('Nhớ');

  expect(screen.getByText('zhǐ')).toBeOnTheScreen();
});

test('the back plays the example', async () => {
  await pressButton('Xem nghĩa');

  await pressButton('Nghe cả câu');

  expect(services.audio.playingFile).toBe(word.example.audioFile);
});

test('a tap on the back returns to the front', async () => {
  await pressElement(getFront());

  await pressElement(getBack());

  expect(screen.queryByText(word.meaningVi)).toBeNull();
});

test('two taps on the card, 100 ms apart, flip it once', async () => {
  await tapTwice(getFront, getBack);

  expect(screen.getByText(word.meaningVi)).toBeOnTheScreen();
});

test('two taps on the card, 100 ms apart, do not grade it', async () => {
  await tapTwice(getFront, getBack);

  expect((await readStoredData()).cards[word.id]?.state).toBe('new');
});

test('a double tap on the flip button does not grade the card', async () => {
  await tapTwice(getFlipButton, getGoodButton);

  expect((await readStoredData()).cards[word.id]?.state).toBe('new');
});

test('a double tap on a grade does not flip the next card', async () => {
  await pressButton('Xem nghĩa');

  await tapTwice(getGoodButton, getFlipButton);

  expect(screen.queryByText(nextWord.meaningVi)).toBeNull();
});
