import { findEffectiveEntry } from './workSchedule.js';

/** The shift id of the enterprise's own working hours. */
export const STANDARD_SHIFT_ID = 'standard';
export const DEFAULT_ASSIGNMENT = { shiftId: STANDARD_SHIFT_ID, isExempt: false };

/**
 * Builds the `periods` of one member's work schedule. `hoursByShiftId` maps a shift id to the versions of its
 * hours, and `assignments` are the member's `{ effectiveDate, shiftId, isExempt }`. Both ascend by `effectiveDate`.
 */
export function buildMemberPeriods(hoursByShiftId, assignments) {
  const history = [{ ...DEFAULT_ASSIGNMENT, effectiveDate: '1970-01-01' }, ...assignments];
  return history.flatMap(({ effectiveDate, shiftId, isExempt }, index) => {
    const versions = hoursByShiftId.get(shiftId);
    const nextAssignment = history[index + 1];
    const laterVersions = versions.filter(
      (version) =>
        version.effectiveDate > effectiveDate &&
        (!nextAssignment || version.effectiveDate < nextAssignment.effectiveDate),
    );
    const firstVersion = { ...findEffectiveEntry(versions, effectiveDate), effectiveDate };
    return [firstVersion, ...laterVersions].map((version) => ({ ...version, isExempt }));
  });
}
