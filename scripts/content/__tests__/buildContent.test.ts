import {
  buildTestLesson,
  copyLessonToTrack,
  LESSON,
  LESSON_FILE,
} from '@/scripts/content/__tests__/testCourse';

const { problems, lesson, wordsById, lines, exercises, clipRequests } = buildTestLesson();
const findClip = (audioFile?: string) => clipRequests.find((clip) => clip.audioFile === audioFile);

test('a valid lesson has no problems', () => {
  expect(problems).toEqual([]);
});

test('estimates the duration from the words, lines, tip and exercises', () => {
  expect(lesson?.estMinutes).toBe(Math.round((12 * 15 + 30 + 9 * 20) / 60));
});

describe('displayed pinyin', () => {
  test('joins words, has Latin punctuation and omits third-tone sandhi', () => {
    expect(lines[0]?.pinyin).toBe('Zǔzhǎng, jīqì bàojǐng le.');
  });

  test('shows the sandhi of 不 across words', () => {
    expect(wordsById['程序']?.example.pinyin).toBe('Chéngxù bú duì.');
  });

  test('capitalizes each sentence', () => {
    expect(lines[2]?.pinyin).toBe('Yī hào jī. Dāo duàn le.');
  });

  test('capitalizes a proper noun', () => {
    expect(lines[1]?.pinyin).toBe('Jǐ hào jī, Ālán?');
  });
});

describe('clips', () => {
  test('a word clip is named by its spoken pinyin', () => {
    expect(wordsById['组长']?.audioFile).toBe('zu2zhang3.mp3');
  });

  test('a sentence clip has one phrase per punctuation mark', () => {
    expect(findClip(lines[0]?.audioFile)?.phrases).toEqual([
      'zu2 zhang3',
      'ji1 qi4 bao4 jing3 le5',
    ]);
  });

  test("the learner's lines use the secondary voice", () => {
    const voices = lines.map((line) => findClip(line.audioFile)?.voice);
    expect(voices).toEqual(['secondary', 'primary', 'secondary', 'primary']);
  });

  test('an example that is a dialogue line reuses its clip', () => {
    expect(findClip(wordsById['机器']?.example.audioFile)?.voice).toBe('secondary');
  });

  test('identical sentences share one clip', () => {
    expect(clipRequests.filter((clip) => clip.hanzi === '先停机，别动。')).toHaveLength(1);
  });

  test('the Taiwan term has a clip', () => {
    expect(findClip(wordsById['程序']?.taiwan?.audioFile)?.phrases).toEqual(['cheng2 shi4']);
  });
});

describe('Vietnamese-style reading', () => {
  test('outside Basics, only a word with a difficult sound has it', () => {
    expect([wordsById['组长']?.viReading, wordsById['刀']?.viReading]).toEqual([
      'chú trảng',
      undefined,
    ]);
  });

  test('in Basics, a whole line has it', () => {
    const basics = buildTestLesson(LESSON, {
      ...copyLessonToTrack('basics'),
      [LESSON_FILE]: undefined,
    });
    expect(basics.lines[0]?.viReading).toBe('Chú trảng, chi ch’ì pào chỉnh lơ.');
  });
});

describe('word resolution', () => {
  const trackGlossary = { 'cnc/glossary.yaml': '- { hanzi: 号, pinyin: hào, meaning: số hiệu }' };

  test("the track's glossary precedes the shared one", () => {
    expect(buildTestLesson(LESSON, trackGlossary).lines[1]?.tokens[1]?.meaningVi).toBe('số hiệu');
  });

  test("the lesson's glossary precedes the track's", () => {
    const lessonText = `${LESSON}glossary: [{ hanzi: 号, pinyin: hào, meaning: số máy }]`;
    expect(buildTestLesson(lessonText, trackGlossary).lines[1]?.tokens[1]?.meaningVi).toBe(
      'số máy',
    );
  });

  test('a word that another track lists stays in its defining pack', () => {
    const uses = lesson?.wordIds.map((wordId) => `  - use: ${wordId}\n`).join('');
    const borrowingLesson = LESSON.replace(/words:.*dialogue:/s, `words:\n${uses}dialogue:`);
    const { packs } = buildTestLesson(LESSON, copyLessonToTrack('qc', borrowingLesson));
    expect(packs[3]).toMatchObject({ words: [], lessons: [{ wordIds: lesson?.wordIds }] });
  });
});

describe('authored exercises', () => {
  const fillBlanks = exercises.filter((exercise) => exercise.type === 'fillBlank');

  test('a fill-blank practises the lesson word in its blank', () => {
    expect(fillBlanks[0]).toMatchObject({ answer: '报警', blankIndex: 1, wordId: '报警' });
  });

  test('an option does not show the sandhi that it has in the sentence', () => {
    expect(fillBlanks[1]?.optionExpressions.map((option) => option.pinyin)).toContain('bù');
  });

  test('an order exercise accepts the listed alternatives', () => {
    const order = exercises.find((exercise) => exercise.type === 'order');
    expect(order?.alternativeAnswers).toEqual([['别', '动', '先', '停机']]);
  });
});

test('overrides replace the derived forms of a word', () => {
  const overrides = 'meaning: dao, traditional: 刂, hanViet: đáo, viReading: tau,';
  const word = buildTestLesson(LESSON.replace('meaning: dao,', overrides)).wordsById['刀'];
  expect(word).toMatchObject({ traditional: '刂', hanViet: 'đáo', viReading: 'tau' });
});

test('a tip has a traditional twin', () => {
  expect(lesson?.tip.textViTraditional).toBe('Nghe 別動 (bié dòng) thì dừng tay ngay.');
});

test('correcting a meaning changes no ID and keeps saved steps valid', () => {
  const corrected = buildTestLesson(LESSON.replace('meaning: máy móc', 'meaning: thiết bị'));
  expect(corrected.lesson).toEqual(lesson);
});

test('adding a step changes contentVersion', () => {
  const extended = buildTestLesson(`${LESSON}  - { text: 刀 断 了。, meaning: Dao gãy rồi. }`);
  expect(extended.lesson?.exerciseIds).toHaveLength(10);
  expect(extended.lesson?.contentVersion).not.toBe(lesson?.contentVersion);
});
