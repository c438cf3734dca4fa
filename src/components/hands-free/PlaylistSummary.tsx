import { useNavigation } from '@react-navigation/native';

import { SummaryLayout } from '@/src/components/session/SummaryLayout';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { handsFreeStrings } from '@/src/strings/handsFree';

type Props = { title: string; onReplay: () => void };

export function PlaylistSummary({ title, onReplay }: Props) {
  const navigation = useNavigation();
  return (
    <SummaryLayout
      art="headphones"
      title={handsFreeStrings.finishedTitle}
      subtitle={title}
      actions={
        <>
          <Button icon="replay" label={handsFreeStrings.replay} onPress={onReplay} />
          <Button
            variant="text"
            label={handsFreeStrings.chooseAnother}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <AppText color="textMuted" isCentered>
        {handsFreeStrings.finishedMessage}
      </AppText>
    </SummaryLayout>
  );
}
