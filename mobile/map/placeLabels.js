import { bounds, divIcon, marker, point } from 'leaflet';
import { TILE_SIZE } from './baseLayer';
import { findSourceTile, TILE_EXTENT } from './tilePack';

const NAME_ORDER = ['en', 'fr', 'zh-Hans', 'zh-Hant'];
const MAJOR_CITY_THOUSANDS = 400;

function listVisiblePlaces(map) {
  const zoom = Math.round(map.getZoom());
  const { min, max } = map.getPixelBounds();
  const sources = new Set();
  for (let x = Math.floor(min.x / TILE_SIZE); x <= max.x / TILE_SIZE; x += 1) {
    for (let y = Math.floor(min.y / TILE_SIZE); y <= max.y / TILE_SIZE; y += 1)
      sources.add(findSourceTile({ x, y, z: zoom }));
  }
  return [...sources].filter(Boolean).flatMap((source) =>
    source.layers.places.map(([x, y, thousands, ...names]) => {
      const pixel = point(source.x + x / TILE_EXTENT, source.y + y / TILE_EXTENT).multiplyBy(TILE_SIZE);
      return { position: map.unproject(pixel, source.zoom), thousands, names };
    }),
  );
}

/** Fills `layerGroup` with the names in view, largest places first, skipping any that would overlap. */
export function drawPlaceLabels(map, layerGroup, locale) {
  layerGroup.clearLayers();
  const occupiedBoxes = [];
  for (const { position, thousands, names } of listVisiblePlaces(map).sort(
    (first, second) => second.thousands - first.thousands,
  )) {
    const name = names[NAME_ORDER.indexOf(locale)] || names[0];
    const center = map.latLngToContainerPoint(position);
    const halfSize = point(name.length * (/[\u3400-\u9fff]/.test(name) ? 7 : 3.6) + 10, 18);
    const box = bounds(center.subtract(halfSize), center.add(halfSize));
    if (!map.getBounds().contains(position) || occupiedBoxes.some((other) => other.intersects(box))) continue;
    occupiedBoxes.push(box);
    const html = Object.assign(document.createElement('span'), { textContent: name });
    const className = thousands >= MAJOR_CITY_THOUSANDS ? 'place major' : 'place';
    marker(position, {
      icon: divIcon({ html, className, iconSize: [0, 0] }),
      pane: 'shadowPane',
      interactive: false,
      keyboard: false,
    }).addTo(layerGroup);
  }
}
