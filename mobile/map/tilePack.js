import { inflateSync, strFromU8, strToU8 } from 'fflate';
import packedTiles from '../assets/map/tiles.json';

export const TILE_EXTENT = 4096;
const SOURCE_ZOOMS = [8, 5, 2];

const sourceTiles = new Map();

/** Returns the most detailed `{ zoom, x, y, layers }` that covers the map tile `{ x, y, z }`, or null. */
export function findSourceTile(coordinates) {
  for (const zoom of SOURCE_ZOOMS.filter((sourceZoom) => sourceZoom <= coordinates.z)) {
    const x = coordinates.x >> (coordinates.z - zoom);
    const y = coordinates.y >> (coordinates.z - zoom);
    const key = `${zoom}/${x}/${y}`;
    if (!packedTiles[key]) continue;
    if (!sourceTiles.has(key)) {
      const layers = JSON.parse(strFromU8(inflateSync(strToU8(atob(packedTiles[key]), true))));
      sourceTiles.set(key, { zoom, x, y, layers });
    }
    return sourceTiles.get(key);
  }
  return null;
}
