import { buildWholeSentence, type ExpressionContext } from '@/scripts/content/build/expressions';
import { readSupplement, type SupplementContext } from '@/scripts/content/build/supplement';
import { checkUniqueIds } from '@/scripts/content/checks/checkCourse';
import { checkLabel } from '@/scripts/content/checks/limits';
import { findExplanationId } from '@/scripts/content/language/numberExplanations';
import { parseNumerals } from '@/scripts/content/language/numerals';
import { convertProse } from '@/scripts/content/language/traditional';
import { locateId, locateItems, type Source } from '@/scripts/content/sources/location';
import { parseSentenceText } from '@/scripts/content/sources/sentenceText';
import {
  numbersSourceSchema,
  type NumberItemSource,
} from '@/scripts/content/sources/supplementSchemas';
import { getExerciseIdPrefix, type NumberLevel } from '@/src/domain/earTraining';
import type { ExerciseOfType, NumberFormat } from '@/src/domain/exercises/exercise';
import { parseEntry, toMinuteOfDay } from '@/src/domain/exercises/numberEntry';
import { getSubjectFields } from '@/src/domain/exercises/subject';

const BRACKETS_PATTERN = /\[(.+)\]/;
const ADJACENT_NUMERAL_PATTERN =
  /[零一幺二两三四五六七八九十百千万点之]\[|\][零一幺二两三四五六七八九十百千万点半]/;
const MORNING_PATTERN = /早上|上午|凌晨/;
const NOON = toMinuteOfDay(12, 0);

type ItemContext = ExpressionContext & { levelId: string; explanations: Record<string, string> };

/** Unlike the learner's entry, an answer has one meaning: a point groups and a comma is decimal. */
function parseAnswer(answer: string, format: NumberFormat): number | undefined {
  if (format === 'time') return parseEntry(answer, format)[0];
  const isWellFormed = /^(\d+|\d{1,3}(\.\d{3})+)(,\d+)?$/.test(answer);
  return isWellFormed ? Number(answer.replaceAll('.', '').replace(',', '.')) : undefined;
}

/** Reads an item's number in both languages, and reports any difference between them. */
function readNumber({ data, location }: Source<NumberItemSource>) {
  const hanzi = data.text.replace(/[^\p{Script=Han}[\]]/gu, '');
  const [, numerals = ''] = BRACKETS_PATTERN.exec(hanzi) ?? [];
  const [, answer = ''] = BRACKETS_PATTERN.exec(data.meaning) ?? [];
  const format: NumberFormat = answer.includes(':') ? 'time' : 'number';
  const value = parseNumerals(numerals, format);

  if (Number.isNaN(value)) {
    location.at('text').report(`${numerals} is not a well-formed ${format}`);
  } else if (value !== parseAnswer(answer, format)) {
    location.at('meaning').report(`the answer ${answer} does not equal ${numerals}`);
  }
  if (ADJACENT_NUMERAL_PATTERN.test(hanzi)) {
    location.at('text').report('the brackets must enclose the whole number');
  }
  if (numerals.startsWith('百分之') !== (data.unit === '%')) {
    location.at('unit').report('must be "%" if and only if the number starts with 百分之');
  }
  return { numerals, answer, format, value };
}

function buildNumberExercise(
  item: Source<NumberItemSource>,
  context: ItemContext,
): ExerciseOfType<'number'> {
  const { data, location } = item;
  const { numerals, answer, format, value } = readNumber(item);
  const meaning = data.meaning.replace(BRACKETS_PATTERN, '$1');
  const text = parseSentenceText(data.text);
  const sentence = buildWholeSentence({ data: { text, meaning }, location }, context);
  const canBeAfterNoon = format === 'time' && value < NOON && !MORNING_PATTERN.test(data.text);

  const explanationId = findExplanationId(numerals, format);
  const noteVi = explanationId && context.explanations[explanationId];
  if (explanationId && !noteVi)
    location.report(`${numerals} requires the text explanations.${explanationId}`);

  return {
    id: getExerciseIdPrefix('number', context.levelId) + sentence.hanzi,
    type: 'number',
    category: 'listening',
    prompt: data.meaning.replace(BRACKETS_PATTERN, '___'),
    options: [],
    answer,
    format,
    acceptedValues: canBeAfterNoon ? [value, value + NOON] : [value],
    unitVi: data.unit,
    noteVi,
    noteViTraditional: convertProse(noteVi, context.lexicon),
    ...getSubjectFields(sentence),
  };
}

export function buildNumberLevels(supplementContext: SupplementContext): NumberLevel[] {
  const source = readSupplement('numbers.yaml', numbersSourceSchema, supplementContext);
  if (!source) return [];
  const levels = locateItems(source.data.levels, source.location.at('levels'));
  checkUniqueIds(levels.map(locateId), 'defined');

  return levels.map(({ data, location }) => {
    checkLabel(data.title, location.at('title'));
    checkLabel(data.description, location.at('description'));
    const context = { ...source.context, levelId: data.id, explanations: source.data.explanations };
    const exercises = locateItems(data.items, location.at('items')).map((item) =>
      buildNumberExercise(item, context),
    );
    const sentences = exercises.map((exercise) => exercise.subject.hanzi);
    checkUniqueIds(locateItems(sentences, location.at('items')), 'listed');
    return { id: data.id, titleVi: data.title, descriptionVi: data.description, exercises };
  });
}
