import { expect, test } from 'vitest';
import { parseGeofenceInput } from './geofenceInput';

test.each([
  ['45.76', '-4.84'],
  [' 45,76 ', '−4,84'],
  ['４５．７６', '－４．８４'],
  ['45.76, -4.84', ''],
  ['(45.76,-4.84)', '2.35'],
  ['45,76, -4,84', ''],
  ['45.76，-4.84', ''],
])('latitude %j and longitude %j give the same position', (lat, lng) => {
  expect(parseGeofenceInput({ lat, lng, radiusM: '200' })).toEqual({ lat: 45.76, lng: -4.84, radiusM: 200 });
});
