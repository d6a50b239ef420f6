import { router } from 'expo-router';

// An entry is what a row of Contacts shows: `{ kind, id, name, detail, avatarUrl }`.

const ROUTES_BY_KIND = {
  member: '/members',
  department: '/departments',
  team: '/teams',
  external: '/external-contacts',
  friend: '/friends',
};

export function openEntryScreen({ kind, id }) {
  router.push(`${ROUTES_BY_KIND[kind]}/${id}`);
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function toMemberEntry({ userId, name, email, avatarUrl, title }) {
  return { kind: 'member', id: userId, name: name || email, avatarUrl, detail: title };
}
