import { useTranslation } from 'react-i18next';
import { Columns } from '../../../../src/components/ui/Columns';
import { LinkPanel } from '../../../../src/components/ui/LinkPanel';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { useServices } from '../../../../src/services/servicesContext';
import { useEnterprise } from '../../../../src/session/sessionStore';

const PEOPLE_LINKS = [
  { icon: 'account-multiple-outline', labelKey: 'members.title', path: '/admin/members' },
  { icon: 'account-plus-outline', labelKey: 'invite.title', path: '/admin/invite' },
  { icon: 'file-upload-outline', labelKey: 'staffImport.title', path: '/admin/import' },
];
const ATTENDANCE_LINKS = [
  { icon: 'table-account', labelKey: 'attendance.title', path: '/admin/attendance' },
  { icon: 'map-marker-radius-outline', labelKey: 'office.title', path: '/admin/office' },
  { icon: 'clock-outline', labelKey: 'hours.title', path: '/admin/hours' },
  { icon: 'calendar-remove-outline', labelKey: 'workCalendar.title', path: '/admin/calendar' },
  { icon: 'account-clock-outline', labelKey: 'shifts.title', path: '/admin/shifts' },
];
const REQUEST_LINKS = [
  { icon: 'account-check-outline', labelKey: 'requests.approvers', path: '/admin/approvers' },
  { icon: 'beach', labelKey: 'allowances.title', path: '/admin/allowances' },
  { icon: 'cash-multiple', labelKey: 'expenses.title', path: '/admin/expenses' },
];
const ENTERPRISE_LINKS = [
  { icon: 'domain', labelKey: 'enterprises.details', path: '/admin/enterprise' },
  { icon: 'wallet-outline', labelKey: 'ledger.companyAccount', path: '/admin/account' },
  { icon: 'history', labelKey: 'auditLog.title', path: '/admin/log' },
  { icon: 'download-outline', labelKey: 'recordExport.title', path: '/admin/export' },
  { icon: 'connection', labelKey: 'monitoring.title', path: '/admin/monitoring' },
];
const PLAN_LINK = { icon: 'star-outline', labelKey: 'plan.title', path: '/admin/plan' };

export default function AdminScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const { billing } = useServices();
  return (
    <Screen isFullWidth title={t('admin.title')} subtitle={enterprise.name}>
      <ScrollContent>
        <Columns
          left={
            <>
              <LinkPanel title={t('admin.sections.people')} links={PEOPLE_LINKS} />
              <LinkPanel title={t('admin.sections.attendance')} links={ATTENDANCE_LINKS} />
            </>
          }
          right={
            <>
              <LinkPanel title={t('admin.sections.requests')} links={REQUEST_LINKS} />
              <LinkPanel
                title={t('admin.sections.enterprise')}
                links={[...ENTERPRISE_LINKS, billing && PLAN_LINK]}
              />
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}
