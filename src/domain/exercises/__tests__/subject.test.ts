import { createTestWord } from '@/src/domain/exercises/__tests__/testWords';
import { toExpression } from '@/src/domain/exercises/subject';

test('toExpression keeps only the fields that an exercise shows and plays', () => {
  expect(toExpression(createTestWord('刀', 'dāo', 'dao', { viReading: 'tao' }))).toEqual({
    hanzi: '刀',
    traditional: '刀',
    pinyin: 'dāo',
    viReading: 'tao',
    meaningVi: 'dao',
    audioFile: '刀.mp3',
  });
});
