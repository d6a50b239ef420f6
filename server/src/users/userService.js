import { buildSearchText } from '@daybench/rules/searchText';
import { toIso } from '@daybench/rules/time';
import { createId } from '../platform/ids.js';
import { createUserStore } from './userStore.js';

function addSearchText(user) {
  return { ...user, searchText: buildSearchText([user.name, user.email, user.phone]) };
}

export function createUserService({ database, clock, services }) {
  const store = createUserStore(database);

  /** A new account has an empty name, which the app asks for after the first sign-in. */
  function findOrCreateUser(identifier, locale) {
    const existingUser = store.findUserByIdentifier(identifier);
    if (existingUser) return existingUser;
    const user = {
      id: createId(),
      name: '',
      email: null,
      phone: null,
      [identifier.kind]: identifier.value,
      locale,
    };
    store.insertUser({ ...addSearchText(user), createdAt: toIso(clock.now()) });
    return store.getUser(user.id);
  }

  function getProfile(userId) {
    return { ...store.getUser(userId), hasPassword: services.auth.hasPassword(userId) };
  }

  function updateProfile(user, changes) {
    store.updateUser(addSearchText({ ...store.getUser(user.id), ...changes }));
    return getProfile(user.id);
  }

  return {
    getUser: store.getUser,
    findUserByIdentifier: store.findUserByIdentifier,
    findOrCreateUser,
    getProfile,
    updateProfile,
  };
}
