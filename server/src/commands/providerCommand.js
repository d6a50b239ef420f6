import { enterpriseJoinSchema } from '@daybench/rules/enterprises/enterpriseSchemas';
import { formatMoney } from '@daybench/rules/formatting';
import { MAX_LEDGER_CENTS } from '@daybench/rules/ledger/ledgerSchemas';
import { FieldError, parseInput } from '../platform/errors.js';

function parseSettingsOptions({ 'credit-limit': limitText }) {
  if (limitText === undefined) return {};
  const defaultCreditLimitCents = Number(limitText) * 100;
  if (!/^\d+$/.test(limitText) || defaultCreditLimitCents > MAX_LEDGER_CENTS) {
    throw new Error(
      `--credit-limit must be an integer from 0 to ${MAX_LEDGER_CENTS / 100} without separators, got "${limitText}"`,
    );
  }
  return { defaultCreditLimitCents };
}

async function markProvider({ positionals, values, openContext }) {
  const { inviteCode } = parseInput(enterpriseJoinSchema, { inviteCode: positionals[0] });
  const settings = parseSettingsOptions(values);
  const { services, write } = openContext();
  const { name, currency, defaultCreditLimitCents } = await write(() => {
    const enterprise = services.enterprises.findByInviteCode(inviteCode);
    if (!enterprise) throw new FieldError('inviteCode', 'unknownInviteCode');
    services.enterprises.markAsProvider(enterprise.id);
    services.provider.saveSettings(settings);
    return services.provider.findProvider();
  });
  const creditLimit = formatMoney(defaultCreditLimitCents, currency, 'en');
  return `${name} is the IT provider. Its customers' default credit limit is ${creditLimit}.`;
}

export const command = {
  name: 'provider',
  usage: 'INVITE_CODE [--credit-limit 1000]',
  argumentCount: 1,
  options: { 'credit-limit': { type: 'string' } },
  run: markProvider,
};
