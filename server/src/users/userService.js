import { toIso } from '@daybench/rules/time';
import { createId } from '../platform/ids.js';
import { createUserStore } from './userStore.js';

export function createUserService({ database, clock, hooks, realtime, services }) {
  const store = createUserStore(database);

  /** A new account has an empty name, which the app asks for after the first sign-in. */
  function findOrCreateUser(identifier, locale) {
    const existingUser = store.findUserByIdentifier(identifier);
    if (existingUser) return existingUser;
    const id = createId();
    const identifiers = { email: null, phone: null, [identifier.kind]: identifier.value };
    store.insertUser({ id, name: '', ...identifiers, locale, createdAt: toIso(clock.now()) });
    return store.getUser(id);
  }

  function getProfile(userId) {
    return { ...store.getUser(userId), hasPassword: services.auth.hasPassword(userId) };
  }

  /** Saves trusted `changes` to the user's own columns, and returns the profile. */
  function saveProfile(userId, changes) {
    store.updateUser({ ...store.getUser(userId), ...changes });
    hooks.emit('user.updated', { userId });
    realtime.publishEvent([userId], 'user.updated', { id: userId });
    if (Object.keys(changes).some((field) => field !== 'locale')) {
      for (const enterpriseId of services.members.listEnterpriseIds(userId))
        services.directory.publishDirectoryUpdate(enterpriseId);
    }
    return getProfile(userId);
  }

  function updateProfile(user, { avatarFileId, ...changes }) {
    if (avatarFileId === undefined) return saveProfile(user.id, changes);
    return saveProfile(user.id, { ...changes, avatarUrl: services.avatars.attachAvatar(user, avatarFileId) });
  }

  /** The row stays with its name, because the records of enterprises refer to it. */
  function deleteAccount(user) {
    for (const enterpriseId of services.members.listEnterpriseIds(user.id))
      services.memberships.leaveEnterprise(user, enterpriseId);
    services.sessions.endSessions(user.id);
    updateProfile(user, { email: null, phone: null, avatarFileId: null });
    store.markDeleted(user.id, toIso(clock.now()));
    hooks.emit('user.deleted', { userId: user.id });
  }

  return {
    getUser: store.getUser,
    findUserByIdentifier: store.findUserByIdentifier,
    hasAnyAccount: store.hasAnyAccount,
    isDeleted: store.isDeleted,
    findOrCreateUser,
    getProfile,
    saveProfile,
    updateProfile,
    deleteAccount,
  };
}
