const TILE_GAP = 8;
const PREFERRED_ASPECT_RATIO = 1.2;
const PRESENTATION_FRACTION = 0.76;
const INSET_FRACTION = 0.26;

// A frame is `{ left, top, width, height }`.

function splitLength(length, partCount) {
  return (length - TILE_GAP * (partCount - 1)) / partCount;
}

/** Fills `area` with the grid that gives the largest tiles. An incomplete last row is centred. */
function layOutGrid(tileCount, area) {
  const grids = Array.from({ length: tileCount }, (_, index) => {
    const columnCount = index + 1;
    const width = splitLength(area.width, columnCount);
    const height = splitLength(area.height, Math.ceil(tileCount / columnCount));
    return { columnCount, width, height, score: Math.min(width, height * PREFERRED_ASPECT_RATIO) };
  });
  const { columnCount, width, height } = grids.reduce((best, grid) =>
    grid.score > best.score ? grid : best,
  );

  return Array.from({ length: tileCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const emptyCellCount = Math.max(0, (rowIndex + 1) * columnCount - tileCount);
    const left = area.left + ((index % columnCount) + emptyCellCount / 2) * (width + TILE_GAP);
    return { left, top: area.top + rowIndex * (height + TILE_GAP), width, height };
  });
}

function layOutPresentation(tileCount, area) {
  const [offset, length] = area.width > area.height ? ['left', 'width'] : ['top', 'height'];
  const stageLength = area[length] * PRESENTATION_FRACTION;
  const strip = {
    ...area,
    [offset]: stageLength + TILE_GAP,
    [length]: area[length] - stageLength - TILE_GAP,
  };
  return [{ ...area, [length]: stageLength }, ...layOutGrid(tileCount - 1, strip)];
}

function layOutPictureInPicture(area) {
  const [width, height] = [area.width * INSET_FRACTION, area.height * INSET_FRACTION];
  return [area, { left: area.width - width - TILE_GAP, top: TILE_GAP, width, height }];
}

/** Returns a frame for each tile. The first is enlarged when it is a presentation, or one of two. */
export function layOutTiles({ tileCount, hasPresentation, width, height }) {
  const area = { left: 0, top: 0, width, height };
  if (hasPresentation) return layOutPresentation(tileCount, area);
  return tileCount === 2 ? layOutPictureInPicture(area) : layOutGrid(tileCount, area);
}
