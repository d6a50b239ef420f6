export const BOARD_GROUPS = ['in', 'late', 'field', 'onLeave', 'notIn'];

/** Lists the groups that `day`, a result of `evaluateDay`, is in. A late person is also in 'in'. */
export function listBoardGroups({ status, summary, punches, figures }, now) {
  const isOnLeave = figures.leaveDays > 0;
  // Someone on leave for the morning is not awaited before the afternoon starts.
  const isAwaited =
    status !== 'notMember' && summary.expected && (!isOnLeave || now >= summary.expected.start);
  const isInGroup = {
    in: punches.length > 0,
    late: figures.lateCount > 0,
    field: figures.fieldCount > 0,
    onLeave: isOnLeave,
    notIn: punches.length === 0 && isAwaited,
  };
  return BOARD_GROUPS.filter((group) => isInGroup[group]);
}
