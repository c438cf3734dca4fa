import type { ClipRequest } from '@/scripts/audio/clipRequest';
import { ERHUA } from '@/scripts/audio/parameters';
import { parseSyllable } from '@/scripts/audio/syllable';
import { applyErhua, joinSyllables, type Speech } from '@/scripts/audio/synthesis/joinSyllables';
import { levelSyllable } from '@/scripts/audio/synthesis/levelSyllable';
import { planSyllables, type SyllablePlan } from '@/scripts/audio/synthesis/prosody';
import { resynthesizeUnits, type RenderedSyllable } from '@/scripts/audio/synthesis/psola';
import { selectUnit, type VoiceBank } from '@/scripts/audio/voice/selectUnit';

async function renderSyllables(
  plans: SyllablePlan[],
  voiceBank: VoiceBank,
): Promise<RenderedSyllable[]> {
  const syllables = await resynthesizeUnits(
    plans.map((plan) => ({ plan, unit: selectUnit(voiceBank, plan.syllable) })),
  );
  const erhuaSuffixes = await resynthesizeUnits(
    plans
      .filter((plan) => plan.syllable.hasErhua)
      .map((plan) => ({ plan, unit: selectUnit(voiceBank, parseSyllable(ERHUA.donor)) })),
  );
  return syllables.map(levelSyllable).map((syllable) => {
    const suffix = erhuaSuffixes.find(({ plan }) => plan === syllable.plan);
    return suffix ? applyErhua(syllable, levelSyllable(suffix)) : syllable;
  });
}

/** Returns the speech of each request, in order. */
export async function synthesizeSpeech(
  requests: ClipRequest[],
  voiceBank: VoiceBank,
): Promise<Speech[]> {
  const plansByRequest = requests.map(planSyllables);
  const syllables = await renderSyllables(plansByRequest.flat(), voiceBank);
  return plansByRequest.map((plans) =>
    joinSyllables(syllables.filter(({ plan }) => plans.includes(plan))),
  );
}
