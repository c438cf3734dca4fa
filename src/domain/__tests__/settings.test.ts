import {
  changeSettings,
  DEFAULT_SETTINGS,
  getKnownSettings,
  settingsSchema,
} from '@/src/domain/settings';

const NEWER_SETTINGS = { ...DEFAULT_SETTINGS, activeTrackId: 'garment', fontScale: 2 };

test.each(['00:00', '23:59'])('reminderTime %s is accepted', (reminderTime) => {
  expect(changeSettings(DEFAULT_SETTINGS, { reminderTime })).toMatchObject({ reminderTime });
});

test.each(['24:00', '12:60', '8:00', ''])('reminderTime %p is rejected', (reminderTime) => {
  expect(() => changeSettings(DEFAULT_SETTINGS, { reminderTime })).toThrow('reminderTime');
});

test('a dailyGoalMin other than 5 or 10 is rejected', () => {
  expect(() => settingsSchema.parse({ ...DEFAULT_SETTINGS, dailyGoalMin: 7 })).toThrow(
    'dailyGoalMin',
  );
});

test('a change keeps the keys and the track of a newer app version', () => {
  expect(changeSettings(NEWER_SETTINGS, { audioSpeed: 0.75 })).toEqual({
    ...NEWER_SETTINGS,
    audioSpeed: 0.75,
  });
});

test('an unknown track is shown as Basics', () => {
  expect(getKnownSettings(NEWER_SETTINGS).activeTrackId).toBe('basics');
});
