import { registerContactRoutes } from './contactRoutes.js';
import { createDepartmentService } from './departmentService.js';
import { createDirectoryService } from './directoryService.js';
import { createExternalContactService } from './externalContactService.js';
import { createTeamService } from './teamService.js';

export function registerContactArea(context) {
  context.services.directory = createDirectoryService(context);
  context.services.departments = createDepartmentService(context);
  context.services.teams = createTeamService(context);
  context.services.externalContacts = createExternalContactService(context);
  registerContactRoutes(context.api, context.services);
}
