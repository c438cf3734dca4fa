import { buildWholeSentence } from '@/scripts/content/build/expressions';
import { readSupplement, type SupplementContext } from '@/scripts/content/build/supplement';
import { checkUniqueIds } from '@/scripts/content/checks/checkCourse';
import { checkIcon, checkLabel } from '@/scripts/content/checks/limits';
import { locateId, locateItems } from '@/scripts/content/sources/location';
import { phrasesSourceSchema } from '@/scripts/content/sources/supplementSchemas';
import type { PhraseGroup } from '@/src/domain/phrases';

const MAX_LABEL_LENGTH = 12;

export function buildPhraseGroups(supplementContext: SupplementContext): PhraseGroup[] {
  const source = readSupplement('phrases.yaml', phrasesSourceSchema, supplementContext);
  if (!source) return [];
  const groups = locateItems(source.data.groups, source.location.at('groups'));
  checkUniqueIds(groups.map(locateId), 'defined');

  return groups.map(({ data, location }, index) => {
    checkLabel(data.label, location.at('label'), MAX_LABEL_LENGTH);
    checkLabel(data.title, location.at('title'));
    checkIcon(data.icon, location.at('icon'));
    if (data.emergency && groups[index - 1]?.data.emergency === false) {
      location.report('an emergency group must come before all other groups');
    }
    return {
      id: data.id,
      labelVi: data.label,
      titleVi: data.title,
      icon: data.icon,
      isEmergency: data.emergency,
      phrases: locateItems(data.phrases, location.at('phrases')).map((phrase) =>
        buildWholeSentence(phrase, source.context),
      ),
    };
  });
}
