import { registerAttendanceArea } from './attendance/attendanceArea.js';
import { registerAuditArea } from './audit/auditArea.js';
import { registerAuthArea } from './auth/authArea.js';
import { registerCatalogArea } from './catalogs/catalogArea.js';
import { registerChatArea } from './chats/chatArea.js';
import { registerContactArea } from './contacts/contactArea.js';
import { registerEnterpriseArea } from './enterprises/enterpriseArea.js';
import { registerEventArea } from './events/eventArea.js';
import { registerExportArea } from './export/exportArea.js';
import { registerFileArea } from './files/fileArea.js';
import { registerHelpArea } from './help/helpArea.js';
import { registerMeetingArea } from './meetings/meetingArea.js';
import { registerMemberArea } from './members/memberArea.js';
import { registerNotificationArea } from './notifications/notificationArea.js';
import { registerRequestArea } from './requests/requestArea.js';
import { registerStationArea } from './stations/stationArea.js';
import { registerTaskArea } from './tasks/taskArea.js';
import { registerTicketArea } from './tickets/ticketArea.js';
import { registerUserArea } from './users/userArea.js';
import { registerWorkbenchArea } from './workbench/workbenchArea.js';

// Services resolve each other at call time. Only files and catalogs come first: others register with them.
export const AREAS = [
  registerFileArea,
  registerCatalogArea,
  registerNotificationArea,
  registerAuthArea,
  registerUserArea,
  registerEnterpriseArea,
  registerMemberArea,
  registerAttendanceArea,
  registerRequestArea,
  registerTaskArea,
  registerChatArea,
  registerContactArea,
  registerEventArea,
  registerMeetingArea,
  registerTicketArea,
  registerHelpArea,
  registerStationArea,
  registerWorkbenchArea,
  registerAuditArea,
  registerExportArea,
];
