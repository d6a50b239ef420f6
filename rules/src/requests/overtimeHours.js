import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getWorkDay, isWorkingDay } from '../attendance/workSchedule.js';

/** Elapsed time, rounded down to the half hour. */
export function countOvertimeHours({ start, end }) {
  return Math.floor(differenceInMinutes(end, start) / 30) / 2;
}

export function getDefaultOvertimeSubtype(schedule, start) {
  return isWorkingDay(schedule, getWorkDay(schedule, start)) ? 'workday' : 'restDay';
}
