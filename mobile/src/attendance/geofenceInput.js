import { parseDecimalInput } from '@daybench/rules/decimalInput';

// Each number needs its decimals, so that '45,76' stays one number with a decimal comma.
const COORDINATE_PAIR_PATTERN = /^\(?([-−]?\d+[.,]\d+)[,;\s]+([-−]?\d+[.,]\d+)\)?$/;

/** Parses the office form's texts. Map apps copy both coordinates at once, so `lat` may hold the pair. */
export function parseGeofenceInput({ lat, lng, radiusM }) {
  const [latText, lngText] = lat.normalize('NFKC').trim().match(COORDINATE_PAIR_PATTERN)?.slice(1) ?? [
    lat,
    lng,
  ];
  return {
    lat: parseDecimalInput(latText),
    lng: parseDecimalInput(lngText),
    radiusM: parseDecimalInput(radiusM),
  };
}
