import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import { runAdminCommand } from '../../test/adminCommand.js';
import { test } from '../../test/fixtures.js';

const STATION = {
  id: 'workshop',
  name: 'Our workshop',
  lat: 45.7,
  lng: 4.8,
  timeZone: 'Europe/Paris',
  openingHours: [{ weekdays: [1, 2, 3], open: '09:00', close: '17:00' }],
  services: ['Repairs'],
};

function replaceCatalog(server, text) {
  const filePath = path.join(server.settings.dataDirectory, 'stations.json');
  writeFileSync(filePath, text);
  return runAdminCommand(server, ['catalog', 'stations', filePath]);
}

test('stations are listed in the language of the call', async ({ alice }) => {
  const { items } = await alice.get('/stations', { 'Accept-Language': 'zh-Hant' });
  expect(items.find(({ id }) => id === 'taipei')).toMatchObject({
    name: '台北服務站',
    hours: '週一至週六 09:00–20:00',
  });
});

test('the operator replaces the catalog while the server runs', async ({ server, alice }) => {
  await alice.get('/stations');
  await replaceCatalog(server, `\ufeff${JSON.stringify([STATION])}`);
  expect((await alice.get('/stations')).items).toMatchObject([
    { name: 'Our workshop', hours: 'Mon–Wed 09:00–17:00' },
  ]);
});

test('an invalid catalog is refused with the path of the bad value', async ({ server }) => {
  const result = await replaceCatalog(server, JSON.stringify([{ ...STATION, timeZone: 'Paris' }]));
  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('0.timeZone') });
});
