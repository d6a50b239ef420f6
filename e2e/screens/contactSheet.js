import sharp from 'sharp';

const COLUMN_COUNT = 5;
const GAP_PX = 12;

/** Writes `shots`, each `{ filePath, width }` and all of one `height`, side by side into one image. */
export async function writeContactSheet(shots, height, sheetPath) {
  const layers = [];
  let sheetWidth = 0;
  let left = 0;
  for (const [index, { filePath, width }] of shots.entries()) {
    if (index % COLUMN_COUNT === 0) left = 0;
    layers.push({ input: filePath, left, top: Math.floor(index / COLUMN_COUNT) * (height + GAP_PX) });
    sheetWidth = Math.max(sheetWidth, left + width);
    left += width + GAP_PX;
  }
  const sheet = { width: sheetWidth, height: layers.at(-1).top + height, channels: 3, background: 'gray' };
  await sharp({ create: sheet }).composite(layers).toFile(sheetPath);
}
