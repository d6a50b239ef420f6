import { buildSearchText } from '@daybench/rules/searchText';
import { buildTermsCondition } from '../members/nameSearch.js';

export function createAccountStore(database) {
  database.function('customer_search_text', { deterministic: true }, (name) => buildSearchText([name]));

  const selectCreditLimit = database
    .prepare('SELECT limit_cents FROM credit_limits WHERE enterprise_id = ?')
    .pluck();
  const upsertCreditLimit = database.prepare(
    'INSERT OR REPLACE INTO credit_limits (enterprise_id, limit_cents) VALUES (?, ?)',
  );
  const deleteCreditLimit = database.prepare('DELETE FROM credit_limits WHERE enterprise_id = ?');
  // A closed enterprise has no active member.
  const selectCustomers = database.prepare(`
    SELECT id FROM enterprises
    WHERE id < :beforeId
      AND EXISTS (SELECT 1 FROM memberships WHERE enterprise_id = enterprises.id AND status = 'active')
      AND ${buildTermsCondition('customer_search_text(name)')}
    ORDER BY id DESC LIMIT :limit + 1`);

  return {
    findCreditLimit: (enterpriseId) => selectCreditLimit.get(enterpriseId),
    saveCreditLimit: (enterpriseId, limitCents) => upsertCreditLimit.run(enterpriseId, limitCents),
    deleteCreditLimit: (enterpriseId) => deleteCreditLimit.run(enterpriseId),
    listCustomers: (filter) => selectCustomers.all(filter),
  };
}
