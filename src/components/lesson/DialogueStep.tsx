import { useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { DialogueBubble } from '@/src/components/lesson/DialogueBubble';
import { AppText } from '@/src/components/ui/AppText';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import type { Dialogue } from '@/src/domain/course';
import { lessonStrings } from '@/src/strings/lesson';

type Props = { dialogue: Dialogue; title: string; lineIndex: number };

export function DialogueStep({ dialogue, title, lineIndex }: Props) {
  const scrollRef = useRef<ScrollView>(null);

  // The target is the top of the bubble, which can be taller than the viewport at large font scales.
  function scrollToCurrentLine(index: number, y: number) {
    if (index > 0 && index === lineIndex) scrollRef.current?.scrollTo({ y });
  }

  return (
    <ScreenBody ref={scrollRef}>
      <View>
        <SectionLabel>{lessonStrings.dialogue}</SectionLabel>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {dialogue.sceneVi}
        </AppText>
      </View>
      {dialogue.lines.slice(0, lineIndex + 1).map((line, index) => (
        <DialogueBubble
          key={index}
          line={line}
          isCurrent={index === lineIndex}
          onFirstLayout={({ y }) => scrollToCurrentLine(index, y)}
        />
      ))}
      {lineIndex === 0 && (
        <AppText variant="caption" color="textMuted" isCentered>
          {lessonStrings.dialogueHint}
        </AppText>
      )}
    </ScreenBody>
  );
}
