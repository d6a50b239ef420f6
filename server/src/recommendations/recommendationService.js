import { hash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MAX_DEVICE_COUNT } from '@daybench/rules/devices/deviceSchemas';
import {
  ALERT_WINDOW_DAYS,
  buildRecommendations,
  DISMISSAL_DAYS,
  RECOMMENDATION_KINDS,
  STALE_ALERT_DAYS,
  TICKET_WINDOW_DAYS,
} from '@daybench/rules/recommendations/recommendationRules';
import { DAY_MS, getZonedDate, toIso } from '@daybench/rules/time';
import { toDeviceKey } from '../devices/deviceKey.js';
import { NotFoundError } from '../platform/errors.js';
import { buildPage, decodeCursor } from '../platform/paging.js';
import { createDismissalStore } from './dismissalStore.js';
import { mergeTicketCounts } from './ticketCounts.js';

/** The same finding gets the same id at each computation, and ids sort by urgency. */
function getRecommendationId({ kind, alertId, deviceId, device }) {
  const subjectHash = hash('sha256', alertId ?? deviceId ?? toDeviceKey(device)).slice(0, 32);
  return `${RECOMMENDATION_KINDS.indexOf(kind)}-${subjectHash}`;
}

/** Recommendations are computed at each read, from the records that the reader may see. */
export function createRecommendationService({ database, clock, services }) {
  const store = createDismissalStore(database);
  const getInstantDaysAgo = (dayCount) => toIso(clock.now() - dayCount * DAY_MS);

  function countRecentTickets(enterpriseId) {
    return services.deviceTickets.countTicketsByDevice(enterpriseId, getInstantDaysAgo(TICKET_WINDOW_DAYS));
  }

  /** Other calls run between its steps, each of which takes about 30 ms for 5,000 devices. */
  async function computeRecommendations(user, enterpriseId) {
    const { role } = services.members.requireMember(user, enterpriseId);
    const devices = services.devices.listDevices(user, enterpriseId, {
      q: '',
      limit: MAX_DEVICE_COUNT,
    }).items;
    await yieldToEventLoop();
    // Only an admin may see every ticket, and so their count.
    const recentTickets =
      role === 'admin' ? mergeTicketCounts(countRecentTickets(enterpriseId), devices) : [];
    await yieldToEventLoop();
    const recommendations = buildRecommendations({
      devices,
      recentTickets,
      ...services.alerts.summarizeAlerts(user, enterpriseId, {
        recentSince: getInstantDaysAgo(ALERT_WINDOW_DAYS),
        staleBefore: getInstantDaysAgo(STALE_ALERT_DAYS),
      }),
      now: clock.now(),
      today: getZonedDate(clock.now(), services.enterprises.getEnterprise(enterpriseId).timeZone),
    });
    return recommendations.map((recommendation) => ({
      id: getRecommendationId(recommendation),
      ...recommendation,
    }));
  }

  async function listRecommendations(user, enterpriseId, { cursor, limit }) {
    const [afterId] = decodeCursor(cursor, ['']);
    const dismissedIds = new Set(
      store.listDismissedIds(enterpriseId, user.id, getInstantDaysAgo(DISMISSAL_DAYS)),
    );
    const recommendations = (await computeRecommendations(user, enterpriseId))
      .filter(({ id }) => id > afterId && !dismissedIds.has(id))
      .sort((first, second) => (first.id < second.id ? -1 : 1));
    return buildPage(recommendations, limit);
  }

  async function dismissRecommendation(user, { enterpriseId, recommendationId }, commit) {
    const recommendations = await computeRecommendations(user, enterpriseId);
    return commit(() => {
      const recommendation = recommendations.find(({ id }) => id === recommendationId);
      if (!recommendation) throw new NotFoundError();
      const dismissedAt = toIso(clock.now());
      store.upsertDismissal({ enterpriseId, userId: user.id, recommendationId, dismissedAt });
      return { ...recommendation, dismissedAt };
    });
  }

  return { listRecommendations, dismissRecommendation };
}
