import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';
import GeoJsonTiles from 'geojson-vt';
import { readDetailedLand, readNaturalEarth, readPlaces } from './mapSources.js';

// Builds the station map's tile pack. docs/stations.md names the sources and describes the format.

const USAGE = 'Usage: node dev/map/buildTiles.js NATURAL_EARTH_DIR LAND_DIR PLACES_DIR NAMES_DIR';
const OUTPUT_PATH = path.join(import.meta.dirname, '../../mobile/assets/map/tiles.json');
const CITY_ZOOM = 8;
const MIN_PLACE_POPULATION = { 2: 900_000, 5: 80_000, [CITY_ZOOM]: 8000 };
const MIN_CITY_POPULATION = 200_000;
// How far around a city, in tiles, the detailed level reaches.
const CITY_MARGINS = [-0.45, 0.45];
const DETAILED_COUNTRIES = 'FR BE CH LU CA MA TN DZ SN CI CM CD MG CN TW HK MO SG MY GB IE US AU NZ ZA'.split(
  ' ',
);

function listWorldTiles(zoom) {
  return Array.from({ length: 4 ** zoom }, (_, index) => [index % 2 ** zoom, Math.floor(index / 2 ** zoom)]);
}

function listCityTiles(places) {
  const tilesByKey = new Map();
  for (const { properties, geometry } of places) {
    if (properties.population < MIN_CITY_POPULATION || !DETAILED_COUNTRIES.includes(properties.country))
      continue;
    const [lng, lat] = geometry.coordinates;
    const x = (lng / 360 + 0.5) * 2 ** CITY_ZOOM;
    const y = (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** CITY_ZOOM;
    for (const tile of CITY_MARGINS.flatMap((dx) =>
      CITY_MARGINS.map((dy) => [Math.floor(x + dx), Math.floor(y + dy)]),
    )) {
      tilesByKey.set(tile.join(), tile);
    }
  }
  return [...tilesByKey.values()];
}

/** Differences between consecutive points compress far better than the points. */
function encodePath(points) {
  return points.flatMap(([x, y], index) =>
    index === 0 ? [x, y] : [x - points[index - 1][0], y - points[index - 1][1]],
  );
}

function encodeLayer(name, features) {
  if (name === 'places')
    return features.map(({ geometry, tags }) => [
      ...geometry[0],
      Math.round(tags.population / 1000),
      ...tags.names,
    ]);
  return features.flatMap((feature) => feature.geometry.map(encodePath));
}

function cutLevel(zoom, tileCoordinates, layers, allPlaces) {
  const places = allPlaces.filter(({ properties }) => properties.population >= MIN_PLACE_POPULATION[zoom]);
  const tiles = tileCoordinates.map(() => ({}));
  // One layer at a time, because each index can take gigabytes.
  for (const [name, features] of Object.entries({ ...layers, places })) {
    const options = { maxZoom: zoom + 1, indexMaxZoom: 0, tolerance: 3, buffer: name === 'places' ? 0 : 32 };
    const tileIndex = new GeoJsonTiles({ type: 'FeatureCollection', features }, options);
    tileCoordinates.forEach(([x, y], index) => {
      tiles[index][name] = encodeLayer(name, tileIndex.getTile(zoom, x, y)?.features ?? []);
    });
  }
  return tiles.map((tile, index) => [
    [zoom, ...tileCoordinates[index]].join('/'),
    deflateRawSync(JSON.stringify(tile), { level: 9 }).toString('base64'),
  ]);
}

if (process.argv.length !== 6) throw new Error(USAGE);
const [naturalEarthDirectory, landDirectory, placesDirectory, namesDirectory] = process.argv.slice(2);
const readLayer = (name) => readNaturalEarth(naturalEarthDirectory, name);
const isHighway = ({ properties }) =>
  ['Major Highway', 'Beltway'].includes(properties.type) || properties.expressway === 1;

const places = readPlaces(placesDirectory, namesDirectory);
const roads = (await readLayer('cultural/ne_10m_roads')).filter(
  ({ properties }) => properties.featurecla === 'Road',
);
const highways = roads.filter(isHighway);

const worldLayers = {
  land: await readLayer('physical/ne_50m_land'),
  lakes: await readLayer('physical/ne_50m_lakes'),
};
const regionLayers = {
  land: await readLayer('physical/ne_10m_land'),
  urban: await readLayer('cultural/ne_50m_urban_areas'),
  lakes: worldLayers.lakes,
  rivers: await readLayer('physical/ne_50m_rivers_lake_centerlines'),
  highways,
};
const cityLayers = {
  land: readDetailedLand(landDirectory),
  urban: await readLayer('cultural/ne_10m_urban_areas'),
  rivers: await readLayer('physical/ne_10m_rivers_lake_centerlines'),
  railways: await readLayer('cultural/ne_10m_railroads'),
  roads: roads.filter((road) => !isHighway(road)),
  highways,
};

const entries = [
  ...cutLevel(2, listWorldTiles(2), worldLayers, places),
  ...cutLevel(5, listWorldTiles(5), regionLayers, places),
  ...cutLevel(CITY_ZOOM, listCityTiles(places), cityLayers, places),
];
writeFileSync(OUTPUT_PATH, JSON.stringify(Object.fromEntries(entries), null, 1));
console.log(`Wrote ${entries.length} tiles to ${OUTPUT_PATH}`);
