import { enterpriseJoinSchema } from '@daybench/rules/enterprises/enterpriseSchemas';
import { DEFAULT_LOCALE } from '@daybench/rules/locales';
import { parseIdentifier } from '../platform/identifiers.js';
import { findTimeZoneCountry } from '../users/phoneNumbers.js';

function findEnterprise(enterprises, reference) {
  const typedCode = enterpriseJoinSchema.safeParse({ inviteCode: reference }).data?.inviteCode;
  return enterprises
    .listOpenEnterprises()
    .find(({ id, inviteCode }) => id === reference || inviteCode === typedCode);
}

function promoteUser({ positionals: [enterpriseReference, identifierText], values, openContext }) {
  const { services, write } = openContext();
  return write(() => {
    const enterprise = findEnterprise(services.enterprises, enterpriseReference);
    if (!enterprise)
      throw new Error(
        `No enterprise has the id or invite code ${enterpriseReference}. List them with: npm run admin -- enterprises`,
      );
    const identifier = parseIdentifier(identifierText, findTimeZoneCountry(enterprise.timeZone));
    const user = services.users.findUserByIdentifier(identifier);
    // Creating the account unasked would hand the enterprise to whoever owns a mistyped address.
    if (!user && !values['create-account'])
      throw new Error(
        `No account has the identifier ${identifier.value}. Add --create-account to create one.`,
      );
    services.memberships.appointAdmin(
      enterprise.id,
      services.users.findOrCreateUser(identifier, DEFAULT_LOCALE),
    );
    services.audit.appendEntry({
      enterpriseId: enterprise.id,
      actorId: null,
      action: 'adminAppointed',
      subject: identifier.value,
    });
    return `${identifier.value} is now an admin of ${enterprise.name}.`;
  });
}

export const command = {
  name: 'promote',
  usage: 'ENTERPRISE_ID_OR_INVITE_CODE IDENTIFIER [--create-account]',
  options: { 'create-account': { type: 'boolean' } },
  argumentCount: 2,
  run: promoteUser,
};
