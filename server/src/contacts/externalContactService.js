import { buildSearchText } from '@daybench/rules/searchText';
import { pageByName } from '../members/nameSearch.js';
import { ConflictError, FieldError, NotFoundError } from '../platform/errors.js';
import { normalizePhone } from '../platform/identifiers.js';
import { createId } from '../platform/ids.js';
import { findTimeZoneCountry, formatPhone, listPhoneForms } from '../users/phoneNumbers.js';
import { createExternalContactStore } from './externalContactStore.js';

const MAX_CONTACT_COUNT = 10_000;

export function createExternalContactService({ database, services }) {
  const store = createExternalContactStore(database);

  function listContacts(user, enterpriseId, query) {
    services.members.requireMember(user, enterpriseId);
    return pageByName(query, (page) => store.listContacts({ ...page, enterpriseId }));
  }

  function viewContact(user, contactId) {
    const contact = store.findContact(contactId);
    if (!contact) throw new NotFoundError();
    services.members.requireMember(user, contact.enterpriseId);
    return { ...contact, formattedPhone: formatPhone(contact.phone) };
  }

  function parsePhone({ enterpriseId, phone, country }) {
    if (!phone) return null;
    const { timeZone } = services.enterprises.getEnterprise(enterpriseId);
    const number = normalizePhone(phone, country ?? findTimeZoneCountry(timeZone));
    if (!number) throw new FieldError('phone', 'invalidPhone');
    return number;
  }

  function saveContact(user, contact) {
    services.members.requireAdmin(user, contact.enterpriseId);
    const phone = parsePhone(contact);
    const searchText = buildSearchText([contact.name, contact.company, ...listPhoneForms(phone)]);
    store.saveContact({ ...contact, phone, note: contact.note || null, searchText });
    services.directory.publishDirectoryUpdate(contact.enterpriseId);
    return store.findContact(contact.id);
  }

  function createContact(user, enterpriseId, input) {
    services.members.requireAdmin(user, enterpriseId);
    if (store.countContacts(enterpriseId) >= MAX_CONTACT_COUNT)
      throw new ConflictError('tooManyExternalContacts', { limit: MAX_CONTACT_COUNT });
    return saveContact(user, { company: '', ...input, id: createId(), enterpriseId });
  }

  function updateContact(user, contactId, changes) {
    return saveContact(user, { ...viewContact(user, contactId), ...changes });
  }

  function deleteContact(user, contactId) {
    const contact = viewContact(user, contactId);
    services.members.requireAdmin(user, contact.enterpriseId);
    store.deleteContact(contactId);
    services.directory.publishDirectoryUpdate(contact.enterpriseId);
    return contact;
  }

  return { listContacts, viewContact, createContact, updateContact, deleteContact };
}
