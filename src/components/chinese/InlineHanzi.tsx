import { Text } from 'react-native';

import { useHanziScript } from '@/src/hooks/useHanziScript';
import { fontFamily } from '@/src/theme/tokens';

type Props = {
  text: string;
  /** Replaces `text` in Taiwan mode. */
  traditionalText?: string;
  /** The script that `text` is written in. Defaults to the learner's. */
  script?: 'simplified' | 'traditional';
};

const HANZI_RUN_PATTERN = /([\u3000-\u303f\u3400-\u9fff\uff00-\uffef]+)/;

/** Vietnamese prose with Chinese characters in it. Place it inside an `AppText`. */
export function InlineHanzi({ text, traditionalText = text, script }: Props) {
  const { script: learnerScript, getHanzi } = useHanziScript();
  const hanziStyle = { fontFamily: fontFamily[script ?? learnerScript] };
  const runs = getHanzi({ hanzi: text, traditional: traditionalText }).split(HANZI_RUN_PATTERN);

  // Splitting on a capturing group puts the matches at the odd indexes.
  return runs.map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={hanziStyle}>
        {run}
      </Text>
    ),
  );
}
