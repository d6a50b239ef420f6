import { deviceLocation } from '@daybench/adapters/location/deviceLocation';
import { SAMPLE_OFFICE } from '../../sample/sampleCompanies';

const ONE_KILOMETER_IN_LATITUDE = 0.009;

const RESULTS_BY_CHOICE = {
  office: { status: 'located', ...SAMPLE_OFFICE },
  away: { status: 'located', lat: SAMPLE_OFFICE.lat + ONE_KILOMETER_IN_LATITUDE, lng: SAMPLE_OFFICE.lng },
  denied: { status: 'denied' },
};

/** A LocationService that gives the position chosen on the tools page. */
export function createStandInLocation(serverUrl) {
  let choice = 'device';

  async function getCurrentPosition() {
    // While the dev server is unreachable, the last choice stays in force.
    const response = await fetch(`${serverUrl}/dev/position`).catch(() => null);
    if (response) choice = (await response.json()).choice;
    return RESULTS_BY_CHOICE[choice] ?? deviceLocation.getCurrentPosition();
  }

  return { ...deviceLocation, getCurrentPosition };
}
