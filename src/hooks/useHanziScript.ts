import { useAppSelector } from '@/src/hooks/useStore';
import { selectSettings } from '@/src/store/selectors';

type BothScripts = { hanzi: string; traditional: string };

/** Returns the learner's script, and a function that picks a text's form in that script. */
export function useHanziScript() {
  const script = useAppSelector((state) => selectSettings(state).hanziScript);
  const getHanzi = (text: BothScripts) =>
    script === 'traditional' ? text.traditional : text.hanzi;
  return { script, getHanzi };
}
