import { pageQuerySchema, searchQuerySchema } from '@daybench/rules/commonSchemas';
import { creditLimitSchema, transferSchema } from '@daybench/rules/ledger/ledgerSchemas';

const ACCOUNT_PATH = '/enterprises/:enterpriseId/account';

export function registerAccountRoutes(api, { accounts }) {
  api.get(ACCOUNT_PATH, {}, ({ user, params }) => {
    const { balanceCents, heldCents, creditLimitCents } = accounts.viewAccount(user, params.enterpriseId);
    return { balanceCents, heldCents, creditLimitCents };
  });
  api.get(`${ACCOUNT_PATH}/statement`, { query: pageQuerySchema }, ({ user, params, query }) => ({
    account: accounts.viewAccount(user, params.enterpriseId),
    ...accounts.listStatement(user, params.enterpriseId, query),
  }));
  api.post(`${ACCOUNT_PATH}/transfers`, { body: transferSchema, status: 201 }, ({ user, params, body }) =>
    accounts.recordTransfer(user, params.enterpriseId, body),
  );
  api.put(`${ACCOUNT_PATH}/credit-limit`, { body: creditLimitSchema }, ({ user, params, body }) =>
    accounts.setCreditLimit(user, params.enterpriseId, body.creditLimitCents),
  );
  api.get('/provider/customers', { query: searchQuerySchema }, ({ user, query }) =>
    accounts.listCustomers(user, query),
  );
}
