import { router } from 'expo-router';

export function openCorrectionForm({ at, kind }) {
  router.push({ pathname: '/requests/new', params: { type: 'correction', at, kind } });
}

export function openMemberDay({ userId, date }) {
  router.push({ pathname: '/attendance', params: { userId, date } });
}

/** Opens the days behind `figure`: those of `userId`, or everyone's without one. */
export function openFigureDays({ month, figure, userId }) {
  router.push({ pathname: '/attendance/days', params: { month, figure, ...(userId && { userId }) } });
}
