import { expect, test } from 'vitest';
import { buildDiagnosis } from './diagnosis.js';

const SLOW = {
  mode: 'remote',
  causes: [
    { id: 'programs', mode: 'remote' },
    { id: 'hardware', mode: 'onsite' },
  ],
};
const HOT = {
  mode: 'onsite',
  causes: [
    { id: 'vents', mode: 'remote' },
    { id: 'fan', mode: 'onsite' },
  ],
};

const listCauseIds = (answers) => buildDiagnosis([SLOW, HOT], answers).causes.map(({ id }) => id);

test('without answers, the most common cause of each symptom comes first', () => {
  expect(listCauseIds({})).toEqual(['programs', 'vents', 'hardware', 'fan']);
});

test('a confirmed cause comes first, and a denied one last', () => {
  expect(listCauseIds({ fan: 'yes', programs: 'no' })).toEqual(['fan', 'vents', 'hardware', 'programs']);
});

test.each([
  ['remote', [SLOW], {}],
  ['onsite', [SLOW], { hardware: 'yes' }],
  ['remote', [HOT], { vents: 'yes' }],
  ['onsite', [SLOW, HOT], { programs: 'yes' }],
])('confirmed causes decide the service mode: %s', (mode, articles, answers) => {
  expect(buildDiagnosis(articles, answers).mode).toBe(mode);
});
