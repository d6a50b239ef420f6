import { test as baseTest } from './fixtures.js';
import { createAttendanceDriver } from './attendanceDriver.js';

/** Adds `attendance`, the attendance driver of `firm`. */
export const test = baseTest.extend({
  attendance: async ({ server, firm }, provide) => provide(createAttendanceDriver(server, firm)),
});
