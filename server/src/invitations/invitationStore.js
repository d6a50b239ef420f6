import { buildSearchText } from '@daybench/rules/searchText';
import { buildTermsCondition } from '../members/nameSearch.js';
import { listPhoneForms } from '../users/phoneNumbers.js';

const SELECT_INVITATIONS = `
  SELECT id, enterprise_id AS enterpriseId, name, email, phone, title, department_id AS departmentId, status,
    created_at AS createdAt, mailed_at AS mailedAt,
    (SELECT name FROM departments WHERE id = department_id) AS departmentName,
    (SELECT name FROM enterprises WHERE id = invitations.enterprise_id) AS enterpriseName,
    (SELECT name FROM users WHERE id = inviter_id) AS inviterName
  FROM invitations`;
const INVITEE_CONDITION = `id IN (
  SELECT id FROM invitations WHERE email = :email UNION ALL SELECT id FROM invitations WHERE phone = :phone)`;

export function createInvitationStore(database) {
  const insertInvitation = database.prepare(`
    INSERT INTO invitations
      (id, enterprise_id, inviter_id, name, email, phone, department_id, title, search_text, status, created_at, mailed_at)
    VALUES
      (:id, :enterpriseId, :inviterId, :name, :email, :phone, :departmentId, :title, :searchText, 'pending',
       :createdAt, :mailedAt)`);
  const updateInvitation = database.prepare(
    'UPDATE invitations SET status = :status, mailed_at = :mailedAt WHERE id = :id',
  );
  const deleteInvitation = database.prepare('DELETE FROM invitations WHERE id = ?');
  const deleteForInvitee = database.prepare(
    `DELETE FROM invitations WHERE ${INVITEE_CONDITION} AND enterprise_id = :enterpriseId`,
  );
  const deleteForEnterprise = database.prepare('DELETE FROM invitations WHERE enterprise_id = ?');
  const selectById = database.prepare(`${SELECT_INVITATIONS} WHERE id = ?`);
  const selectForInvitee = database.prepare(`
    ${SELECT_INVITATIONS} WHERE ${INVITEE_CONDITION} AND enterprise_id = :enterpriseId ORDER BY email IS :email DESC`);
  const selectPending = database.prepare(
    `SELECT 1 FROM invitations WHERE ${INVITEE_CONDITION} AND status = 'pending'`,
  );
  // Two people with different e-mail addresses may share a phone number.
  const selectSamePerson = database.prepare(`
    SELECT 1 FROM invitations WHERE enterprise_id = :enterpriseId AND email = :email
    UNION ALL
    SELECT 1 FROM invitations
    WHERE enterprise_id = :enterpriseId AND phone = :phone AND (email IS NULL OR :email IS NULL)`);
  const countInvitations = database
    .prepare('SELECT count(*) FROM invitations WHERE enterprise_id = ?')
    .pluck();
  const selectSentPage = database.prepare(`
    ${SELECT_INVITATIONS} WHERE enterprise_id = :enterpriseId AND id < :beforeId AND ${buildTermsCondition('search_text')}
    ORDER BY id DESC LIMIT :limit + 1`);
  const selectReceivedPage = database.prepare(`
    ${SELECT_INVITATIONS} WHERE ${INVITEE_CONDITION} AND status = 'pending' AND id < :beforeId
      AND enterprise_id NOT IN (SELECT enterprise_id FROM memberships WHERE user_id = :id AND status = 'active')
    ORDER BY id DESC LIMIT :limit + 1`);

  function addSearchText(invitation) {
    const { name, email, phone } = invitation;
    return { ...invitation, searchText: buildSearchText([name, email, ...listPhoneForms(phone)]) };
  }

  return {
    insertInvitation: (invitation) => insertInvitation.run(addSearchText(invitation)),
    updateInvitation: (invitation) => updateInvitation.run(invitation),
    deleteInvitation: (id) => deleteInvitation.run(id),
    deleteForInvitee: (enterpriseId, { email, phone }) =>
      deleteForInvitee.run({ enterpriseId, email, phone }),
    deleteForEnterprise: (enterpriseId) => deleteForEnterprise.run(enterpriseId),
    findInvitation: (id) => selectById.get(id),
    findForInvitee: (enterpriseId, { email, phone }) => selectForInvitee.get({ enterpriseId, email, phone }),
    hasPendingInvitation: ({ kind, value }) =>
      Boolean(selectPending.get({ email: null, phone: null, [kind]: value })),
    isInvited: (enterpriseId, { email, phone }) =>
      Boolean(selectSamePerson.get({ enterpriseId, email, phone })),
    countInvitations: (enterpriseId) => countInvitations.get(enterpriseId),
    listSentInvitations: (filter) => selectSentPage.all(filter),
    listReceivedInvitations: (invitee, page) => selectReceivedPage.all({ ...invitee, ...page }),
  };
}
