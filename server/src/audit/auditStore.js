const PROVIDER_ID = '(SELECT id FROM enterprises WHERE is_provider = 1)';

// Each subject type has the input field that holds its id, and a query for the id of the enterprise whose log
// gets the entry, and for the subject's name.
const SUBJECT_QUERIES = {
  member: ['userId', 'SELECT :enterpriseId, name FROM users WHERE id = :id'],
  invitation: [
    'invitationId',
    'SELECT enterprise_id, coalesce(email, phone) FROM invitations WHERE id = :id',
  ],
  department: ['departmentId', 'SELECT enterprise_id, name FROM departments WHERE id = :id'],
  team: ['teamId', 'SELECT enterprise_id, name FROM teams WHERE id = :id'],
  contact: ['contactId', 'SELECT enterprise_id, name FROM external_contacts WHERE id = :id'],
  shift: ['shiftId', 'SELECT enterprise_id, name FROM shifts WHERE id = :id'],
  device: ['deviceId', 'SELECT enterprise_id, name FROM devices WHERE id = :id'],
  task: ['taskId', 'SELECT enterprise_id, title FROM tasks WHERE id = :id'],
  request: [
    'requestId',
    'SELECT enterprise_id, (SELECT name FROM users WHERE id = requester_id) FROM requests WHERE id = :id',
  ],
  subscription: [
    'requestId',
    `SELECT enterprise_id, (SELECT value FROM json_each(app_name) ORDER BY key = :locale DESC)
     FROM subscription_requests WHERE id = :id`,
  ],
  provider: [null, `SELECT ${PROVIDER_ID}, NULL`],
  customer: ['enterpriseId', `SELECT ${PROVIDER_ID}, name FROM enterprises WHERE id = :id`],
  ticket: ['ticketId', `SELECT ${PROVIDER_ID}, '#' || number || ' ' || device FROM tickets WHERE id = :id`],
};

export function createAuditStore(database) {
  const insertEntry = database.prepare(`
    INSERT INTO audit_log (enterprise_id, actor_id, action, subject, details, at)
    VALUES (:enterpriseId, :actorId, :action, :subject, :details, :at)`);
  const selectEntries = database.prepare(`
    SELECT audit_log.id, actor_id AS actorId, users.name AS actorName, action, subject, details, at
    FROM audit_log LEFT JOIN users ON users.id = actor_id
    WHERE enterprise_id = :enterpriseId AND audit_log.id < :beforeId
    ORDER BY audit_log.id DESC LIMIT :limit + 1`);

  /** Returns `{ enterpriseId, subject }`, or undefined. `createdId` is used when `input` holds no id. */
  function findSubject(subjectType, { input, locale, createdId }) {
    const [idField, query] = SUBJECT_QUERIES[subjectType];
    const parameters = { id: input[idField] ?? createdId, enterpriseId: input.enterpriseId, locale };
    const row = database.prepare(query).raw().get(parameters);
    return row && { enterpriseId: row[0], subject: row[1] };
  }

  return {
    findSubject,
    insertEntry: (entry) => insertEntry.run({ ...entry, details: JSON.stringify(entry.details) }),
    listEntries: (page) =>
      selectEntries.all(page).map((row) => ({ ...row, details: JSON.parse(row.details) })),
  };
}
