import { fireEvent, screen } from '@testing-library/react-native';

import type { Seed } from '@/dev/seedStorage';
import { pressButton, renderApp, waitForIdle } from '@/dev/testing/renderApp';
import type { TestServices } from '@/dev/testing/testServices';

/** Starts the app with `seed` and opens Review from Home. */
export async function openReview(seed?: Seed, services?: TestServices): Promise<TestServices> {
  const appServices = await renderApp(seed, services);
  await pressButton(/đến hạn/);
  return appServices;
}

/** Flips the card on screen and picks the grade titled `gradeTitle`. */
export async function reviewCard(gradeTitle: string): Promise<void> {
  await pressButton('Xem nghĩa');
  await pressButton(new RegExp(`^${gradeTitle}, ôn lại`));
}

/** Starts the app with `seed` and opens Vocabulary from Home. */
export async function openVocabulary(seed?: Seed): Promise<TestServices> {
  const services = await renderApp(seed);
  await pressButton('Từ vựng');
  return services;
}

export async function enterQuery(query: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Tìm từ'), query);
  await waitForIdle();
}
