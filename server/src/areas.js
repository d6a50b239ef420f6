import { registerAlertArea } from './alerts/alertArea.js';
import { registerAttendanceArea } from './attendance/attendanceArea.js';
import { registerAuditArea } from './audit/auditArea.js';
import { registerAuthArea } from './auth/authArea.js';
import { registerCatalogArea } from './catalogs/catalogArea.js';
import { registerChatArea } from './chats/chatArea.js';
import { registerContactArea } from './contacts/contactArea.js';
import { registerDeviceArea } from './devices/deviceArea.js';
import { registerEnterpriseArea } from './enterprises/enterpriseArea.js';
import { registerEventArea } from './events/eventArea.js';
import { registerExportArea } from './export/exportArea.js';
import { registerFileArea } from './files/fileArea.js';
import { registerFriendArea } from './friends/friendArea.js';
import { registerHelpArea } from './help/helpArea.js';
import { registerInvitationArea } from './invitations/invitationArea.js';
import { registerLedgerArea } from './ledger/ledgerArea.js';
import { registerMarketArea } from './market/marketArea.js';
import { registerMeetingArea } from './meetings/meetingArea.js';
import { registerMemberArea } from './members/memberArea.js';
import { registerNotificationArea } from './notifications/notificationArea.js';
import { registerProviderArea } from './provider/providerArea.js';
import { registerRecommendationArea } from './recommendations/recommendationArea.js';
import { registerRequestArea } from './requests/requestArea.js';
import { registerStaffImportArea } from './staffImport/staffImportArea.js';
import { registerStationArea } from './stations/stationArea.js';
import { registerTaskArea } from './tasks/taskArea.js';
import { registerTicketArea } from './tickets/ticketArea.js';
import { registerUserArea } from './users/userArea.js';
import { registerWorkbenchArea } from './workbench/workbenchArea.js';

// Files and catalogs come first, because others register with them. The listeners of a hook run in this order.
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
  registerFriendArea,
  registerInvitationArea,
  registerStaffImportArea,
  registerMarketArea,
  registerEventArea,
  registerMeetingArea,
  registerProviderArea,
  registerLedgerArea,
  registerTicketArea,
  registerHelpArea,
  registerDeviceArea,
  registerAlertArea,
  registerRecommendationArea,
  registerStationArea,
  registerWorkbenchArea,
  registerAuditArea,
  registerExportArea,
];
