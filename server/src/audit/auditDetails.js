import { formatDate, formatWeekday } from '@daybench/rules/formatting';
import { getTranslator } from '../platform/translator.js';

const MAX_LISTED_NAMES = 10;

/** Applies `convert`, except to undefined (the call left the field alone) and null (the call cleared it). */
const mapValue = (value, convert) => (value === undefined || value === null ? value : convert(value));

/** Returns a function per detail name, from a call's input to the language-neutral value that is stored. */
export function createDetailReaders(services) {
  const getUserName = (userId) => services.users.getUser(userId).name;
  const toMoney = (cents) => ({ cents, currency: services.provider.findProvider().currency });

  function joinUserNames(userIds) {
    const names = userIds.slice(0, MAX_LISTED_NAMES).map(getUserName);
    if (userIds.length > names.length) names.push(`+${userIds.length - names.length}`);
    return names.join(', ') || null;
  }

  return {
    name: ({ name }, { subject }) => (name === subject ? undefined : name),
    industry: ({ industry }) => industry,
    geofence: ({ geofence }) => geofence,
    hours: ({ workStart, workEnd }) => (workStart ?? workEnd) && `${workStart ?? '…'}–${workEnd ?? '…'}`,
    break: ({ breakStart, breakEnd }) =>
      (breakStart ?? breakEnd) && `${breakStart ?? '…'}–${breakEnd ?? '…'}`,
    weekdays: ({ weekdays }) => weekdays,
    role: ({ role }) => role && `roles.${role}`,
    title: ({ title }) => (title === '' ? null : title),
    department: ({ enterpriseId, userId, departmentId }) =>
      departmentId && services.members.findCard(enterpriseId, userId).departmentName,
    head: ({ headId }) => mapValue(headId, getUserName),
    people: ({ memberIds, userIds }) => mapValue(memberIds ?? userIds, joinUserNames),
    assignee: ({ toUserId, approverId, agentId }) => getUserName(toUserId ?? approverId ?? agentId),
    reason: ({ reason, comment }) => reason || comment || undefined,
    date: ({ date }) => date,
    working: ({ working }) => working,
    requestType: ({ type }) => `requestTypes.${type}`,
    // A null name stands for the head of the requester's department.
    approvers: ({ steps }) =>
      steps.length > 0 ? steps.map(({ userId }) => (userId ? getUserName(userId) : null)) : null,
    allowance: ({ subtype, year, days }) => ({ leaveType: `leaveTypes.${subtype}`, year, days }),
    providerAccess: ({ isProviderAllowed }) => isProviderAllowed,
    paymentInstructions: ({ paymentInstructions }) =>
      paymentInstructions === '' ? null : paymentInstructions,
    defaultCreditLimit: ({ defaultCreditLimitCents }) => mapValue(defaultCreditLimitCents, toMoney),
    creditLimit: ({ creditLimitCents }) => mapValue(creditLimitCents, toMoney),
    amount: ({ amountCents, refundCents }) => toMoney(amountCents ?? refundCents),
    reference: ({ reference }) => reference,
  };
}

// The values that no format of the translator covers.
const VALUE_FORMATTERS = {
  date: (date, locale) => formatDate(date, { locale, style: 'fullDate' }),
  weekdays: (weekdays, locale) => weekdays.map((weekday) => formatWeekday(weekday, locale)).join(' '),
  approvers: (names, locale) =>
    names.map((name) => name ?? getTranslator(locale)('audit.departmentHead')).join(' → '),
};

/** A cleared or false value selects the translation that ends in `_none`. */
export function describeDetails(details, locale) {
  return Object.entries(details).map(([name, value]) => {
    const isNone = value === null || value === false || value.days === null;
    const formattedValue = mapValue(value, () => VALUE_FORMATTERS[name]?.(value, locale) ?? value);
    return getTranslator(locale)(`audit.details.${name}${isNone ? '_none' : ''}`, { value: formattedValue });
  });
}
