import { GridLayer } from 'leaflet';
import { findSourceTile, TILE_EXTENT } from './tilePack';

export const TILE_SIZE = 256;

export const MAP_COLORS = {
  light: {
    water: '#aad3e8',
    land: '#eef1e4',
    urban: '#e6dfd6',
    railways: '#bdb8b0',
    roads: '#ffffff',
    highways: '#f6c977',
  },
  dark: {
    water: '#14293b',
    land: '#1c2125',
    urban: '#292c31',
    railways: '#44474d',
    roads: '#4b4f57',
    highways: '#80693d',
  },
};

const LINE_WIDTHS = { rivers: 2.5, railways: 0.7, roads: 1.6, highways: 2.4 };

function tracePaths(context, paths = [], { scale, offsetX, offsetY }) {
  context.beginPath();
  for (const deltas of paths) {
    let x = 0;
    let y = 0;
    for (let index = 0; index < deltas.length; index += 2) {
      x += deltas[index];
      y += deltas[index + 1];
      context[index === 0 ? 'moveTo' : 'lineTo'](x * scale - offsetX, y * scale - offsetY);
    }
  }
}

function drawTile(context, coordinates, colors) {
  const source = findSourceTile(coordinates);
  if (!source) return;
  const tilesPerSide = 2 ** (coordinates.z - source.zoom);
  const transform = {
    scale: (TILE_SIZE * tilesPerSide) / TILE_EXTENT,
    offsetX: (coordinates.x % tilesPerSide) * TILE_SIZE,
    offsetY: (coordinates.y % tilesPerSide) * TILE_SIZE,
  };
  Object.assign(context, {
    lineJoin: 'round',
    lineCap: 'round',
    strokeStyle: colors.land,
    fillStyle: colors.land,
  });
  tracePaths(context, source.layers.land, transform);
  context.fill();
  // Land comes as one polygon per country, and the outline closes the seams between them.
  context.stroke();

  // The other sources are coarser than the coast, so they are clipped to the land.
  context.globalCompositeOperation = 'source-atop';
  for (const name of ['urban', 'lakes']) {
    context.fillStyle = colors[name] ?? colors.water;
    tracePaths(context, source.layers[name], transform);
    context.fill();
  }
  for (const [name, width] of Object.entries(LINE_WIDTHS)) {
    context.strokeStyle = colors[name] ?? colors.water;
    context.lineWidth = coordinates.z >= 9 ? width : width / 2;
    tracePaths(context, source.layers[name], transform);
    context.stroke();
  }
}

/** A Leaflet layer that draws the bundled vector tiles on canvas in `options.colors`. */
export const BaseLayer = GridLayer.extend({
  createTile(coordinates) {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * window.devicePixelRatio;
    const context = canvas.getContext('2d');
    context.scale(window.devicePixelRatio, window.devicePixelRatio);
    drawTile(context, coordinates, this.options.colors);
    return canvas;
  },
});
