import { readFileSync } from 'node:fs';
import path from 'node:path';
import { mo } from 'gettext-parser';
import { Converter } from 'opencc-js';
import { read as readShapefile } from 'shapefile';

const MIN_RING_AREA_KM2 = 4;
const KM_PER_DEGREE = 111.32;
// GeoNames feature codes of city districts and of places that no longer exist.
const SKIPPED_PLACE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW', 'PPLA5'];

/** `name` is a layer such as 'cultural/ne_10m_roads'. */
export async function readNaturalEarth(directory, name) {
  const { features } = await readShapefile(path.join(directory, `${name}.shp`));
  return features.filter((feature) => feature.geometry);
}

function getRingAreaKm2(ring) {
  const doubledArea = ring
    .slice(1)
    .reduce((sum, [x, y], index) => sum + ring[index][0] * y - x * ring[index][1], 0);
  return (Math.abs(doubledArea) / 2) * KM_PER_DEGREE ** 2 * Math.cos((ring[0][1] * Math.PI) / 180);
}

/** Returns one feature per land polygon, without its small lakes. */
export function readDetailedLand(directory) {
  const { features } = JSON.parse(readFileSync(path.join(directory, 'map.geo.json'), 'utf8'));
  return features
    .filter(({ geometry }) => geometry)
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map(([outline, ...holes]) => [
      outline,
      ...holes.filter((hole) => getRingAreaKm2(hole) >= MIN_RING_AREA_KM2),
    ])
    .map((coordinates) => ({ type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates } }));
}

/** Returns point features whose `names` are in the order en, fr, zh-Hans, zh-Hant, and empty where unknown. */
export function readPlaces(placesDirectory, namesDirectory) {
  const readNames = (language) =>
    mo.parse(readFileSync(path.join(namesDirectory, language, 'LC_MESSAGES/geonames.mo'))).translations[''];
  const nameTables = ['en', 'fr', 'zh'].map(readNames);
  const toSimplified = Converter({ from: 'tw', to: 'cn' });
  const toTraditional = Converter({ from: 'cn', to: 'tw' });

  function toFeature(columns) {
    const [english = columns[1], french = '', chinese = ''] = nameTables.map(
      (table) => table[columns[0]]?.msgstr[0],
    );
    // The translation tables cover only large cities. Smaller ones in these regions list their own name.
    const localName =
      ['CN', 'TW', 'HK', 'MO'].includes(columns[8]) &&
      columns[3].split(',').find((name) => /^\p{Script=Han}+$/u.test(name));
    const simplified = toSimplified(chinese || localName || '');
    const names = [english, french === english ? '' : french, simplified, toTraditional(simplified)];
    return {
      type: 'Feature',
      properties: { names, country: columns[8], population: Number(columns[14]) },
      geometry: { type: 'Point', coordinates: [Number(columns[5]), Number(columns[4])] },
    };
  }

  return readFileSync(path.join(placesDirectory, 'cities500.txt'), 'utf8')
    .split('\n')
    .map((line) => line.split('\t'))
    .filter((columns) => Number(columns[14]) > 0 && !SKIPPED_PLACE_CODES.includes(columns[7]))
    .map(toFeature);
}
