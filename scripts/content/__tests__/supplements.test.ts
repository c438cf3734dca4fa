import { buildTestCourse } from '@/scripts/content/__tests__/testCourse';
import type { Content } from '@/scripts/content/buildContent';

const getErrors = ({ problems }: Content) =>
  problems.map(({ entry, message }) => `${entry}: ${message}`);

describe('numbers.yaml', () => {
  const glossary = [
    ['一千', 'yī qiān'],
    ['五', 'wǔ'],
    ['点', 'diǎn'],
    ['上午', 'shàng wǔ'],
    ['百分之', 'bǎi fēn zhī'],
  ].map(([hanzi, pinyin]) => ({ hanzi, pinyin, meaning: 'từ' }));
  const explanations = {
    shortThousand: '一千五 là 1.500, 一万五 là 15.000.',
    percent: 'Phần trăm.',
  };
  const validItem = { text: '[一千 五]。', meaning: 'Làm [1.500] cái.', unit: 'cái' };

  function buildItems(...items: object[]) {
    const levels = [{ id: 'test', title: 'Số', description: 'Mô tả', items }];
    return buildTestCourse({ 'numbers.yaml': JSON.stringify({ explanations, levels, glossary }) });
  }
  const buildExercise = (item: object) => buildItems(item).numberLevels[0]?.exercises[0];

  test('an item becomes a listening exercise whose prompt hides the answer', () => {
    expect(buildExercise(validItem)).toMatchObject({
      category: 'listening',
      prompt: 'Làm ___ cái.',
      answer: '1.500',
      acceptedValues: [1500],
      subject: { hanzi: '一千五。', meaningVi: 'Làm 1.500 cái.' },
    });
  });

  test('an item gets the text of its explanation in both scripts', () => {
    expect(buildExercise(validItem)).toMatchObject({
      noteVi: explanations.shortThousand,
      noteViTraditional: '一千五 là 1.500, 一萬五 là 15.000.',
    });
  });

  test.each(['1.005', '1,500', '1.50', 'nhiều'])(
    'the answer %s for 一千五 is an error',
    (answer) => {
      expect(getErrors(buildItems({ ...validItem, meaning: `[${answer}]` }))).toEqual([
        `levels.1.items.1.meaning: the answer ${answer} does not equal 一千五`,
      ]);
    },
  );

  test('brackets around part of a number are an error', () => {
    expect(getErrors(buildItems({ text: '[一千] 五。', meaning: '[1.000]' }))).toEqual([
      'levels.1.items.1.text: the brackets must enclose the whole number',
    ]);
  });

  test('an item without brackets is an error', () => {
    expect(getErrors(buildItems({ ...validItem, text: '一千 五。' }))).toEqual([
      'levels.1.items.1.text: must have exactly one number in [brackets]',
    ]);
  });

  test('the brackets of a Chinese keyboard are accepted', () => {
    expect(getErrors(buildItems({ ...validItem, text: '【一千 五】。' }))).toEqual([]);
  });

  test('a percentage without its unit is an error', () => {
    expect(getErrors(buildItems({ text: '[百分之 五]。', meaning: '[5]%' }))).toEqual([
      expect.stringContaining('levels.1.items.1.unit: must be "%"'),
    ]);
  });

  test('a repeated item is an error', () => {
    expect(getErrors(buildItems(validItem, validItem))).toEqual([
      expect.stringContaining('levels.1.items.2: 一千五。 is already listed'),
    ]);
  });

  test('a time also accepts its 24-hour value', () => {
    const exercise = buildExercise({ text: '[五 点]。', meaning: '[5:00]' });
    expect(exercise?.acceptedValues).toEqual([5 * 60, 17 * 60]);
  });

  test('a morning time has one value', () => {
    const exercise = buildExercise({ text: '上午 [五 点]。', meaning: '[5:00]' });
    expect(exercise?.acceptedValues).toEqual([5 * 60]);
  });
});

describe('phrases.yaml', () => {
  const phrases = [{ text: '跑！', meaning: 'Chạy!' }];
  const glossary = [{ hanzi: '跑', pinyin: 'pǎo', meaning: 'chạy' }];
  const group = { id: 'first', label: 'Nhóm', title: 'Nhóm', icon: 'alert', phrases };
  const buildGroups = (...groups: object[]) =>
    buildTestCourse({ 'phrases.yaml': JSON.stringify({ groups, glossary }) });

  test('a phrase has a Vietnamese-style reading', () => {
    expect(buildGroups(group).phraseGroups[0]?.phrases[0]?.viReading).toBe('P’ảo!');
  });

  test('a phrase requests no clips for its words', () => {
    const requests = buildGroups(group).clipRequests.filter(({ hanzi }) => hanzi.includes('跑'));
    expect(requests).toMatchObject([{ kind: 'sentence' }]);
  });

  test('an emergency group after another group is an error', () => {
    expect(getErrors(buildGroups(group, { ...group, id: 'second', emergency: true }))).toEqual([
      'groups.2: an emergency group must come before all other groups',
    ]);
  });
});

describe('tones.yaml', () => {
  function buildPair(pair: string[]) {
    const sections = [{ title: 'Thanh', text: 'Nghe.', pairs: [pair] }];
    return buildTestCourse({ 'tones.yaml': JSON.stringify({ sections }) });
  }

  test('each word of a pair has a clip', () => {
    expect(buildPair(['机', '几']).tonePrimer[0]?.pairs).toMatchObject([
      [{ audioFile: 'ji1.mp3' }, { audioFile: 'ji3.mp3' }],
    ]);
  });

  test('a pair of one word is an error', () => {
    expect(getErrors(buildPair(['机']))).toEqual(['sections.1.pairs.1: must have 2 words, got 1']);
  });
});
