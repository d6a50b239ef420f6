import { encodeSearchTerms } from '../members/nameSearch.js';
import { ConflictError, NotFoundError } from '../platform/errors.js';
import { buildPage, decodeCursor, pageNewestFirst } from '../platform/paging.js';
import { createAccountStore } from './accountStore.js';
import { createLedgerStore } from './ledgerStore.js';

/** What a settlement takes from the hold and does not refund goes to the provider. */
function addReleasedCents(line) {
  const isSettlement = line.heldChangeCents < 0;
  return { ...line, releasedCents: isSettlement ? -line.heldChangeCents - line.amountCents : 0 };
}

/** A customer enterprise's account with the provider: balance, credit limit and statement. */
export function createAccountService({ database, hooks, realtime, services }) {
  const store = createAccountStore(database);
  const ledgerStore = createLedgerStore(database);

  hooks.on('enterprise.closing', ({ enterpriseId }) => {
    const { balanceCents, heldCents } = getAccount(enterpriseId);
    const { isProvider } = services.enterprises.getEnterprise(enterpriseId);
    const isUnsettled = isProvider
      ? ledgerStore.hasUnsettledAccount()
      : balanceCents !== 0 || heldCents !== 0;
    if (isUnsettled) throw new ConflictError('moneyHeldOrOwed');
  });

  function getAccount(enterpriseId, provider = services.provider.findProvider()) {
    const enterprise = services.enterprises.getEnterprise(enterpriseId);
    const ownLimitCents = store.findCreditLimit(enterpriseId);
    return {
      enterpriseId,
      name: enterprise.name,
      currency: (provider ?? enterprise).currency,
      balanceCents: ledgerStore.getBalance('customer', enterpriseId),
      heldCents: ledgerStore.getBalance('hold', enterpriseId),
      creditLimitCents: ownLimitCents ?? provider?.defaultCreditLimitCents ?? 0,
      hasOwnCreditLimit: ownLimitCents !== undefined,
    };
  }

  function publishAccountUpdate(enterpriseId) {
    const viewerIds = [...services.members.listAdminIds(enterpriseId), ...services.provider.listAdminIds()];
    realtime.publishEvent(viewerIds, 'account.updated', { enterpriseId });
  }

  function requireAccountViewer(user, enterpriseId) {
    const adminIds = services.members.listAdminIds(enterpriseId);
    const isViewer =
      adminIds.includes(user.id) || (adminIds.length > 0 && services.provider.isAdmin(user.id));
    if (!isViewer) throw new NotFoundError();
  }

  function viewAccount(user, enterpriseId) {
    requireAccountViewer(user, enterpriseId);
    return getAccount(enterpriseId);
  }

  function listStatement(user, enterpriseId, { cursor, limit }) {
    requireAccountViewer(user, enterpriseId);
    const [beforeId] = decodeCursor(cursor, [Number.MAX_SAFE_INTEGER]);
    return buildPage(
      ledgerStore.listStatement({ enterpriseId, beforeId, limit }).map(addReleasedCents),
      limit,
    );
  }

  function listCustomers(user, query) {
    services.provider.requireAdmin(user);
    const provider = services.provider.findProvider();
    return pageNewestFirst(
      query,
      (page) => store.listCustomers({ terms: encodeSearchTerms(query.q), ...page }),
      ({ id }) => getAccount(id, provider),
    );
  }

  /** Runs `applyChange`, by which a provider admin changes what the customer can pay. */
  function changeFunding(user, enterpriseId, applyChange) {
    requireAccountViewer(user, enterpriseId);
    services.provider.requireAdmin(user);
    const previousAccount = getAccount(enterpriseId);
    applyChange();
    hooks.emit('account.fundingChanged', { enterpriseId, previousAccount });
    return getAccount(enterpriseId);
  }

  function recordTransfer(user, enterpriseId, transfer) {
    return changeFunding(user, enterpriseId, () =>
      services.ledger.postTransfer(enterpriseId, transfer, user.id),
    );
  }

  function setCreditLimit(user, enterpriseId, limitCents) {
    return changeFunding(user, enterpriseId, () => {
      if (limitCents === null) store.deleteCreditLimit(enterpriseId);
      else store.saveCreditLimit(enterpriseId, limitCents);
      publishAccountUpdate(enterpriseId);
    });
  }

  return {
    getAccount,
    getEarnedCents: (providerId) => ledgerStore.getBalance('provider', providerId),
    publishAccountUpdate,
    viewAccount,
    listStatement,
    listCustomers,
    recordTransfer,
    setCreditLimit,
  };
}
