import { registerAccountRoutes } from './accountRoutes.js';
import { createAccountService } from './accountService.js';
import { createLedgerService } from './ledgerService.js';

export function registerLedgerArea(context) {
  context.services.ledger = createLedgerService(context);
  context.services.accounts = createAccountService(context);
  registerAccountRoutes(context.api, context.services);
}
