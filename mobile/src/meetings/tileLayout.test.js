import { describe, expect, test } from 'vitest';
import { layOutTiles } from './tileLayout';

const TILE_COUNTS = Array.from({ length: 14 }, (_, index) => index + 3);

const isBefore = (first, second) =>
  first.left + first.width <= second.left || first.top + first.height <= second.top;

describe.each([
  { width: 344, height: 520, hasPresentation: false },
  { width: 344, height: 520, hasPresentation: true },
  { width: 1264, height: 640, hasPresentation: false },
  { width: 1264, height: 640, hasPresentation: true },
])('%o', (stage) => {
  const layouts = TILE_COUNTS.map((tileCount) => layOutTiles({ tileCount, ...stage }));

  test('each tile has a frame', () => {
    expect(layouts.map((frames) => frames.length)).toEqual(TILE_COUNTS);
  });

  test('no frame exceeds the stage', () => {
    const isOutside = ({ left, top, width, height }) =>
      Math.round(left + width) > stage.width || Math.round(top + height) > stage.height;
    expect(layouts.flat().filter(isOutside)).toEqual([]);
  });

  test('no frame overlaps a later one', () => {
    const hasOverlap = (frame, index, frames) =>
      !frames.slice(index + 1).every((other) => isBefore(frame, other));
    expect(layouts.flatMap((frames) => frames.filter(hasOverlap))).toEqual([]);
  });
});

test('of two tiles, the first fills the stage', () => {
  expect(layOutTiles({ tileCount: 2, width: 344, height: 520 })[0]).toEqual({
    left: 0,
    top: 0,
    width: 344,
    height: 520,
  });
});
