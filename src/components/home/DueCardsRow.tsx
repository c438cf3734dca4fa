import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectCards, selectDueCards } from '@/src/store/selectors';
import { homeStrings } from '@/src/strings/home';
import { reviewStrings } from '@/src/strings/review';

type Props = { nowMs: number };

const CARDS_PER_MINUTE = 7;

function getDescription(dueCount: number, cardCount: number): string {
  if (dueCount > 0) return homeStrings.dueMinutes(Math.ceil(dueCount / CARDS_PER_MINUTE));
  return cardCount > 0 ? homeStrings.deckSize(cardCount) : homeStrings.emptyDeck;
}

export function DueCardsRow({ nowMs }: Props) {
  const navigation = useNavigation();
  const dueCount = useAppSelector((state) => selectDueCards(state, nowMs).length);
  const cardCount = useAppSelector((state) => selectCards(state).length);

  return (
    <ListSection>
      <ListRow
        leading={<IconTile icon="cards" />}
        title={dueCount > 0 ? homeStrings.dueCards(dueCount) : reviewStrings.noDueCards}
        description={getDescription(dueCount, cardCount)}
        onPress={() => navigation.navigate('Review')}
      />
    </ListSection>
  );
}
