import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startSpeechDetector } from './speechDetector';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function listReports(energySamples) {
  const reports = [];
  const remainingSamples = [...energySamples];
  const listAudioSources = async () => [{ userId: 'bob', energy: remainingSamples.shift() }];
  const stopDetector = startSpeechDetector(listAudioSources, (userIds) => reports.push(userIds));
  await vi.advanceTimersByTimeAsync(500 * energySamples.length);
  stopDetector();
  return reports;
}

test('background noise is not speech', async () => {
  expect(await listReports([5, 5.0001, 5.0002, 5.0003])).toEqual([]);
});

test('a pause of one poll does not end speech', async () => {
  expect(await listReports([0, 0.1, 0.1, 0.2])).toEqual([['bob']]);
});

test('silence ends speech', async () => {
  expect(await listReports([0, 0.1, 0.1, 0.1])).toEqual([['bob'], []]);
});
