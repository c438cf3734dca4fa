import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { getDropIndex, placeTile, type Point, removeTile } from '@/src/domain/exercises/tileOrder';

/** A shorter drag is an unsteady tap. */
const MAX_TAP_DISTANCE = 16;

/** The state of an order exercise. A tile is identified by its index in the exercise's options. */
export function useTileOrder(onChange: (placedTiles: number[]) => void) {
  const [placedTiles, setPlacedTiles] = useState<number[]>([]);
  const [draggedTile, setDraggedTile] = useState<number>();
  const answerAreaRef = useRef<View>(null);
  const slotsRef = useRef(new Map<number, View>());

  function updateTiles(tiles: number[]) {
    setPlacedTiles(tiles);
    onChange(tiles);
  }

  function moveTile(tile: number, index: number) {
    updateTiles(placeTile(placedTiles, tile, Math.max(index, 0)));
  }

  function toggleTile(tile: number) {
    if (placedTiles.includes(tile)) updateTiles(removeTile(placedTiles, tile));
    else moveTile(tile, placedTiles.length);
  }

  function dropTile(tile: number, translation: Point) {
    setDraggedTile(undefined);
    if (Math.hypot(translation.x, translation.y) < MAX_TAP_DISTANCE) return toggleTile(tile);

    const measureSlot = (slotTile: number) =>
      slotsRef.current.get(slotTile)?.getBoundingClientRect();
    const slot = measureSlot(tile);
    const answerArea = answerAreaRef.current?.getBoundingClientRect();
    if (!slot || !answerArea) return;

    const center = {
      x: slot.x + slot.width / 2 + translation.x,
      y: slot.y + slot.height / 2 + translation.y,
    };
    const otherTiles = removeTile(placedTiles, tile);
    if (center.y > answerArea.bottom) return updateTiles(otherTiles);
    const otherSlots = otherTiles.flatMap((otherTile) => measureSlot(otherTile) ?? []);
    moveTile(tile, getDropIndex(otherSlots, center));
  }

  /** Registers the view that stays at `tile`'s position while the tile is dragged. */
  function registerSlot(tile: number, view: View | null) {
    if (view) slotsRef.current.set(tile, view);
  }

  return {
    placedTiles,
    draggedTile,
    answerAreaRef,
    registerSlot,
    startDrag: setDraggedTile,
    dropTile,
    toggleTile,
    moveTile,
  };
}
