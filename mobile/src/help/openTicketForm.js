import { router } from 'expo-router';

/** Opens the ticket form with `{ device, deviceId, problem, mode }` filled in. Each may be missing. */
export function openTicketForm(prefill) {
  const params = Object.fromEntries(Object.entries(prefill).filter(([, value]) => value));
  router.push({ pathname: '/tickets/new', params });
}
