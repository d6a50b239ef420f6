import { searchQuerySchema } from '@daybench/rules/commonSchemas';
import {
  departmentCreateSchema,
  departmentMembersSchema,
  departmentUpdateSchema,
  externalContactCreateSchema,
  externalContactUpdateSchema,
  teamCreateSchema,
  teamUpdateSchema,
} from '@daybench/rules/contacts/contactSchemas';

function registerDepartmentRoutes(api, departments) {
  const listPath = '/enterprises/:enterpriseId/departments';
  const itemPath = '/departments/:departmentId';
  api.get(listPath, {}, ({ user, params }) => departments.viewDepartments(user, params.enterpriseId));
  api.post(listPath, { body: departmentCreateSchema, status: 201 }, ({ user, params, body }) =>
    departments.createDepartment(user, params.enterpriseId, body),
  );
  api.patch(itemPath, { body: departmentUpdateSchema }, ({ user, params, body }) =>
    departments.updateDepartment(user, params.departmentId, body),
  );
  api.delete(itemPath, {}, ({ user, params }) => departments.deleteDepartment(user, params.departmentId));
  api.post(`${itemPath}/members`, { body: departmentMembersSchema }, ({ user, params, body }) =>
    departments.moveMembers(user, params.departmentId, body.userIds),
  );
}

function registerTeamRoutes(api, teams) {
  const listPath = '/enterprises/:enterpriseId/teams';
  const itemPath = '/teams/:teamId';
  api.get(listPath, { query: searchQuerySchema }, ({ user, params, query }) =>
    teams.listTeams(user, params.enterpriseId, query),
  );
  api.post(listPath, { body: teamCreateSchema, status: 201 }, ({ user, params, body }) =>
    teams.createTeam(user, params.enterpriseId, body),
  );
  api.get(itemPath, {}, ({ user, params }) => teams.viewTeam(user, params.teamId));
  api.patch(itemPath, { body: teamUpdateSchema }, ({ user, params, body }) =>
    teams.updateTeam(user, params.teamId, body),
  );
  api.delete(itemPath, {}, ({ user, params }) => teams.deleteTeam(user, params.teamId));
  api.post(`${itemPath}/chat`, {}, ({ user, params }) => teams.openTeamChat(user, params.teamId));
}

function registerExternalContactRoutes(api, externalContacts) {
  const listPath = '/enterprises/:enterpriseId/external-contacts';
  const itemPath = '/external-contacts/:contactId';
  api.get(listPath, { query: searchQuerySchema }, ({ user, params, query }) =>
    externalContacts.listContacts(user, params.enterpriseId, query),
  );
  api.post(listPath, { body: externalContactCreateSchema, status: 201 }, ({ user, params, body }) =>
    externalContacts.createContact(user, params.enterpriseId, body),
  );
  api.get(itemPath, {}, ({ user, params }) => externalContacts.viewContact(user, params.contactId));
  api.patch(itemPath, { body: externalContactUpdateSchema }, ({ user, params, body }) =>
    externalContacts.updateContact(user, params.contactId, body),
  );
  api.delete(itemPath, {}, ({ user, params }) => externalContacts.deleteContact(user, params.contactId));
}

export function registerContactRoutes(api, { departments, directory, externalContacts, teams }) {
  api.get('/enterprises/:enterpriseId/directory', { query: searchQuerySchema }, ({ user, params, query }) =>
    directory.searchDirectory(user, params.enterpriseId, query),
  );
  registerDepartmentRoutes(api, departments);
  registerTeamRoutes(api, teams);
  registerExternalContactRoutes(api, externalContacts);
}
