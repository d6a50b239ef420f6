import { getDateRange } from '@daybench/rules/events/scheduleEntries';
import { getZonedTime } from '@daybench/rules/time';
import { expect, test } from 'vitest';
import { layOutEntries, listHourStarts } from './dayLayout';

const DAY = getDateRange('2027-03-02', '2027-03-02', 'UTC');

function listColumns(timeRanges) {
  const entries = timeRanges.map(([start, end]) => ({
    start: `2027-03-02T${start}Z`,
    end: `2027-03-02T${end}Z`,
  }));
  return layOutEntries(entries, DAY).map(
    ({ columnIndex, columnCount }) => `${columnIndex + 1} of ${columnCount}`,
  );
}

test.each([
  ['2027-03-28', 23, ['01:00', '03:00', '04:00']],
  ['2027-10-31', 25, ['01:00', '02:00', '02:00']],
])('%s has %i hour lines in Paris', (date, expectedCount, expectedTimes) => {
  const times = listHourStarts(getDateRange(date, date, 'Europe/Paris')).map((instant) =>
    getZonedTime(instant, 'Europe/Paris'),
  );
  expect(times).toHaveLength(expectedCount);
  expect(times.slice(1, 4)).toEqual(expectedTimes);
});

test('consecutive entries take the full width', () => {
  expect(
    listColumns([
      ['09:00', '09:30'],
      ['09:30', '10:00'],
    ]),
  ).toEqual(['1 of 1', '1 of 1']);
});

test('overlapping entries sit side by side and reuse a free column', () => {
  expect(
    listColumns([
      ['09:00', '12:00'],
      ['09:30', '10:00'],
      ['10:00', '11:00'],
    ]),
  ).toEqual(['1 of 2', '2 of 2', '2 of 2']);
});

test('an entry is clipped to the day', () => {
  const [block] = layOutEntries([{ start: '2027-03-01T22:00Z', end: '2027-03-03T02:00Z' }], DAY);
  expect(block).toMatchObject({ start: DAY.start, end: DAY.end });
});
