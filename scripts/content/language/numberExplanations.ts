import type { NumberFormat } from '@/src/domain/exercises/exercise';

type Explanation = { id: string; pattern: RegExp; format?: NumberFormat };

/** The forms that learners mishear, in order of precedence. */
const EXPLANATIONS: Explanation[] = [
  { id: 'shortTenThousand', pattern: /万[一二三四五六七八九]$/ },
  { id: 'shortThousand', pattern: /千[一二三四五六七八九]$/ },
  { id: 'shortHundred', pattern: /百[一二三四五六七八九]$/ },
  { id: 'tenThousand', pattern: /万/ },
  { id: 'yao', pattern: /幺/ },
  { id: 'half', pattern: /半/ },
  { id: 'quarter', pattern: /刻/ },
  { id: 'hundredPercent', pattern: /百分之百/ },
  { id: 'percent', pattern: /百分之/ },
  { id: 'decimal', pattern: /点/, format: 'number' },
  { id: 'zero', pattern: /零/ },
  { id: 'fourAndTen', pattern: /十四|四十|^[四十]$/ },
  { id: 'liang', pattern: /两/ },
  { id: 'oneAndSeven', pattern: /[一七]$|^七/ },
];

export function findExplanationId(numerals: string, format: NumberFormat): string | undefined {
  return EXPLANATIONS.find(
    (explanation) =>
      (explanation.format ?? format) === format && explanation.pattern.test(numerals),
  )?.id;
}
