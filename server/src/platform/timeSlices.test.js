import { expect, onTestFinished, test, vi } from 'vitest';
import { iterateInTimeSlices, serializeInTimeSlices } from './timeSlices.js';

test('other work runs once a time slice is used up', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  const steps = [];
  for await (const item of iterateInTimeSlices(['first', 'second', 'third'])) {
    if (item === 'first') setImmediate(() => steps.push('other work'));
    steps.push(item);
    vi.advanceTimersByTime(3);
  }
  expect(steps).toEqual(['first', 'second', 'other work', 'third']);
});

test.each([{ items: [] }, { items: [{ name: '陈伟' }, { name: ']}' }], next: null }])(
  '%j survives serialization in time slices',
  async (answer) => {
    expect(JSON.parse(await serializeInTimeSlices(answer, 'items'))).toEqual(answer);
  },
);
