import { createSetupStore } from './setupStore.js';

/** The admin's set-up card. A step is done once its default is changed, or confirmed as it is. */
export function createSetupService({ database, realtime, services }) {
  const store = createSetupStore(database);

  /** Maps each step to whether it is done. */
  function getProgress(enterpriseId) {
    const progress = {
      office: Boolean(services.enterprises.getEnterprise(enterpriseId).geofence),
      // Saving the hours confirms their step, whether or not they differ from the default.
      hours: false,
      people: services.members.countMembers(enterpriseId) > 1,
      approvers: services.approverRules.hasRules(enterpriseId),
    };
    for (const step of store.listConfirmedSteps(enterpriseId)) progress[step] = true;
    return progress;
  }

  function confirmStep(user, enterpriseId, step) {
    services.members.requireAdmin(user, enterpriseId);
    store.confirmStep(enterpriseId, step);
    realtime.publishEvent(services.members.listAdminIds(enterpriseId), 'enterprise.updated', {
      id: enterpriseId,
    });
    return getProgress(enterpriseId);
  }

  return { getProgress, confirmStep };
}
