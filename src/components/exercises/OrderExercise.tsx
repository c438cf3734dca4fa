import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { PlayButton } from '@/src/components/chinese/PlayButton';
import { DraggableTile } from '@/src/components/exercises/DraggableTile';
import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import type { OptionStatus } from '@/src/components/exercises/optionStatus';
import { PromptCard } from '@/src/components/exercises/PromptCard';
import { useTileOrder } from '@/src/components/exercises/useTileOrder';
import { WordTile } from '@/src/components/exercises/WordTile';
import { AppText } from '@/src/components/ui/AppText';
import { isCompleteResponse, isCorrectResponse } from '@/src/domain/exercises/grading';
import { useServices } from '@/src/hooks/useServices';
import { chineseStrings } from '@/src/strings/chinese';
import { exerciseStrings } from '@/src/strings/exercises';
import { durationMs, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

/** The screen reader's alternative to dragging. */
const MOVE_ACTIONS = [
  { name: 'moveBackward', label: exerciseStrings.moveTileBackward },
  { name: 'moveForward', label: exerciseStrings.moveTileForward },
];

export function OrderExercise({
  exercise,
  response,
  isAnswered,
  onResponseChange,
  onAudioUnavailable,
}: ExerciseViewProps<'order'>) {
  const colors = useColors();
  const { haptics } = useServices();
  const {
    placedTiles,
    draggedTile,
    answerAreaRef,
    registerSlot,
    startDrag,
    dropTile,
    toggleTile,
    moveTile,
  } = useTileOrder((tiles) => {
    haptics.play('selection');
    onResponseChange(tiles.flatMap((tile) => exercise.options[tile] ?? []));
  });

  function getStatus(tile: number): OptionStatus {
    if (isAnswered && placedTiles.includes(tile)) {
      return isCorrectResponse(exercise, response) ? 'correct' : 'wrong';
    }
    return tile === draggedTile ? 'selected' : 'idle';
  }

  function renderTile(tile: number) {
    const expression = exercise.optionExpressions[tile];
    if (!expression) return null;
    const index = placedTiles.indexOf(tile);
    const isPlaced = index >= 0;
    const handleMoveAction = ({ nativeEvent }: AccessibilityActionEvent) =>
      moveTile(tile, nativeEvent.actionName === 'moveBackward' ? index - 1 : index + 1);

    return (
      <View
        key={tile}
        ref={(view) => registerSlot(tile, view)}
        collapsable={false}
        style={tile === draggedTile && styles.raised}
      >
        <Animated.View entering={FadeIn.duration(durationMs.short)} style={styles.slotContent}>
          <DraggableTile
            expression={expression}
            status={getStatus(tile)}
            disabled={isAnswered}
            accessibilityHint={isPlaced ? exerciseStrings.removeTile : exerciseStrings.addTile}
            accessibilityActions={isPlaced ? MOVE_ACTIONS : undefined}
            onAccessibilityAction={handleMoveAction}
            onPress={() => toggleTile(tile)}
            onDragStart={() => startDrag(tile)}
            onDragEnd={(translation) => dropTile(tile, translation)}
          />
        </Animated.View>
      </View>
    );
  }

  const hint = (
    <AppText variant="caption" color="textMuted" isCentered>
      {exerciseStrings.orderHint(exercise.answer.length)}
    </AppText>
  );
  const isPartlyPlaced = placedTiles.length > 0 && !isCompleteResponse(exercise, response);
  const isDraggingPlacedTile = draggedTile !== undefined && placedTiles.includes(draggedTile);
  return (
    <>
      <PromptCard style={styles.prompt}>
        <PlayButton
          audioFile={exercise.audioFile}
          label={chineseStrings.playSentence}
          onUnavailable={onAudioUnavailable}
        />
        <AppText variant="subheading" style={styles.promptText}>
          {exercise.prompt}
        </AppText>
      </PromptCard>
      <View
        ref={answerAreaRef}
        testID="answer-tiles"
        // If flattened, raising it would move the native tile to another parent in mid-drag.
        collapsable={false}
        style={[
          styles.tiles,
          styles.answerArea,
          { borderColor: colors.outline },
          isDraggingPlacedTile && styles.raised,
        ]}
      >
        {placedTiles.map(renderTile)}
        {placedTiles.length === 0 && <View style={styles.placeholder}>{hint}</View>}
      </View>
      <View testID="bank-tiles" style={[styles.tiles, styles.bank]}>
        {exercise.optionExpressions.map((expression, tile) =>
          placedTiles.includes(tile) ? (
            <View
              key={`empty-${tile}`}
              aria-hidden
              style={[styles.emptySlot, { backgroundColor: colors.border }]}
            >
              <View style={styles.invisible}>
                <WordTile expression={expression} status="idle" disabled />
              </View>
            </View>
          ) : (
            renderTile(tile)
          ),
        )}
      </View>
      {/* The hint keeps its space while hidden, so that the tiles do not move between taps. */}
      <View aria-hidden={!isPartlyPlaced} style={!isPartlyPlaced && styles.invisible}>
        {hint}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  promptText: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: spacing.sm },
  answerArea: {
    minHeight: 64,
    flexGrow: 0.35,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  placeholder: { position: 'absolute', inset: spacing.sm, justifyContent: 'center' },
  bank: { justifyContent: 'center', marginTop: spacing.xs },
  slotContent: { flexGrow: 1 },
  raised: { zIndex: 1 },
  emptySlot: { borderRadius: radius.button },
  invisible: { opacity: 0 },
});
