import { fireEvent, screen } from '@testing-library/react-native';

import type { Seed } from '@/dev/seedStorage';
import { pressButton, renderApp } from '@/dev/testing/renderApp';
import { getPhraseGroups } from '@/src/data/supplements';

const phrase = getPhraseGroups()[0]!.phrases.find(({ hanzi }) => hanzi === '快叫救护车！')!;

async function openPhrases(seed?: Seed) {
  const services = await renderApp(seed);
  await pressButton('Câu cần gấp');
  return services;
}

async function openFullScreen(seed?: Seed) {
  const services = await openPhrases(seed);
  await pressButton(phrase.meaningVi);
  fireEvent(screen.getByTestId('fitted-phrase'), 'layout', {
    nativeEvent: { layout: { width: 384, height: 500 } },
  });
  return services;
}

test('the list opens on the injury group', async () => {
  await openPhrases();

  expect(screen.getByRole('tab', { name: 'Bị thương' })).toBeSelected();
});

test("selecting a group shows only that group's phrases", async () => {
  await openPhrases();

  await pressButton('Tiền lương', 'tab');

  expect(screen.getByText('什么时候发工资？')).toBeOnTheScreen();
  expect(screen.queryByText(phrase.hanzi)).not.toBeOnTheScreen();
});

test('the reading shows even when its setting is off', async () => {
  await openPhrases({ settings: { activeTrackId: 'cnc', showViReading: false } });

  expect(screen.getByText('Khoài chèo chiều hù tr’ơ!')).toBeOnTheScreen();
});

test('a phrase plays from the list', async () => {
  const { audio } = await openPhrases();

  await pressButton(`Nghe: ${phrase.meaningVi}`);

  expect(audio.playingFile).toBe(phrase.audioFile);
});

describe('the full screen', () => {
  test('shows the phrase as large as its width allows', async () => {
    await openFullScreen();

    expect(screen.getByText('快叫\n救护车')).toHaveStyle({ fontSize: 120 });
  });

  test('shows traditional characters in Taiwan mode', async () => {
    await openFullScreen({ settings: { hanziScript: 'traditional' } });

    expect(screen.getByText('快叫\n救護車')).toBeOnTheScreen();
  });

  test('plays the phrase', async () => {
    const { audio } = await openFullScreen();

    await pressButton('Phát tiếng');

    expect(audio.playingFile).toBe(phrase.audioFile);
  });

  test('says so when the clip is missing', async () => {
    const { audio } = await openFullScreen();
    audio.missingFiles.add(phrase.audioFile);

    await pressButton('Phát tiếng');

    expect(screen.getByText('Không có âm thanh')).toBeOnTheScreen();
  });

  test('holds a wake lock', async () => {
    const { wakeLock } = await openFullScreen();

    expect(wakeLock.lockCount).toBe(1);
  });

  test('releases the wake lock when it closes', async () => {
    const { wakeLock } = await openFullScreen();

    await pressButton('Đóng');

    expect(wakeLock.lockCount).toBe(0);
  });
});
