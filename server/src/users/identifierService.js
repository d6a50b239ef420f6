import { ConflictError } from '../platform/errors.js';
import { getTranslator } from '../platform/translator.js';

// Bound to the account, so that the code neither signs anyone in nor serves another account.
const getCodePurpose = (user) => `identifier:${user.id}`;

/** Adding, changing and removing the e-mail address and phone number that an account signs in with. */
export function createIdentifierService({ services }) {
  function sendCode(user, { identifier, locale, clientAddress }) {
    return services.codes.sendCode({ identifier, locale, clientAddress, purpose: getCodePurpose(user) });
  }

  /** Tells the previous e-mail address, whose owner may not be the one who made the change. */
  function saveIdentifier(user, kind, value) {
    const previous = services.users.getUser(user.id);
    if (previous.email && previous[kind] !== value) {
      const translate = getTranslator(previous.locale);
      services.mail.enqueueMail({
        to: previous.email,
        subject: translate('mail.identifierChangedSubject'),
        text: translate('mail.identifierChangedBody'),
      });
    }
    return services.users.saveProfile(user.id, { [kind]: value });
  }

  /** Only someone who has proved control of `identifier` learns that another account has it. */
  function confirmIdentifier(user, { identifier, code }) {
    return services.codes.redeemCode({ identifier, code, purpose: getCodePurpose(user) }, () => {
      if (services.users.isDeleted(user.id)) throw new ConflictError('accountDeleted');
      const owner = services.users.findUserByIdentifier(identifier);
      if (owner && owner.id !== user.id) throw new ConflictError('identifierTaken');
      return saveIdentifier(user, identifier.kind, identifier.value);
    });
  }

  function removeIdentifier(user, kind) {
    const remainingKind = kind === 'email' ? 'phone' : 'email';
    if (!services.users.getUser(user.id)[remainingKind]) throw new ConflictError('lastIdentifier');
    return saveIdentifier(user, kind, null);
  }

  return { sendCode, confirmIdentifier, removeIdentifier };
}
