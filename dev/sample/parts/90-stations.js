/** Stations come from the shipped catalog, so there is no data to add. */
export function addSampleData() {
  return [{ name: 'stations', person: 'lucas', path: '/stations', expectedText: 'Lyon Centre station' }];
}
