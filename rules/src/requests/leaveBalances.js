import { countLeaveDays } from './leaveHalfDays.js';
import { LEAVE_SUBTYPES } from './requestTypes.js';

const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);

/**
 * Computes one person's balance of one year, for each leave subtype that has an allowance or an adjustment.
 * `defaults`, `allowances` (the person's own, which override them) and `adjustments` list `{ subtype, days }`.
 * `leave` lists the person's pending and approved half-day ranges, clipped to the year.
 */
export function computeLeaveBalances({ schedule, defaults, allowances, adjustments, leave }) {
  return LEAVE_SUBTYPES.flatMap((subtype) => {
    const hasSubtype = (entry) => entry.subtype === subtype;
    const yearlyDays = (allowances.find(hasSubtype) ?? defaults.find(hasSubtype))?.days;
    if (yearlyDays === undefined && !adjustments.some(hasSubtype)) return [];

    function countDays(status) {
      const ranges = leave.filter((range) => hasSubtype(range) && range.status === status);
      return sumNumbers(ranges.map((range) => countLeaveDays(schedule, range)));
    }
    const allowedDays =
      (yearlyDays ?? 0) + sumNumbers(adjustments.filter(hasSubtype).map(({ days }) => days));
    const usedDays = countDays('approved');
    return {
      subtype,
      allowedDays,
      usedDays,
      pendingDays: countDays('pending'),
      remainingDays: allowedDays - usedDays,
    };
  });
}
