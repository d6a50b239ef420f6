/** Collects all that the Workbench shows, so that it loads in one call. */
export function createWorkbenchService({ services }) {
  function getWorkbench(user, enterpriseId) {
    services.members.requireMember(user, enterpriseId);
    return {
      attendance: services.punches.getToday(user, enterpriseId),
      pendingApprovalCount: services.approvals.countPendingApprovals(enterpriseId, user.id),
      openTaskCount: services.tasks.countOpenTasks(enterpriseId, user.id),
    };
  }

  return { getWorkbench };
}
