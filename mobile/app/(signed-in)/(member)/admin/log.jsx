import { useTranslation } from 'react-i18next';
import { useAuditLog } from '../../../../src/audit/useAuditLog';
import { AuditEntryRow } from '../../../../src/components/audit/AuditEntryRow';
import { AppText } from '../../../../src/components/ui/AppText';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';

export default function AuditLogScreen() {
  const { t } = useTranslation();
  const auditLog = useAuditLog();
  return (
    <Screen title={t('auditLog.title')}>
      <ResourceList
        resource={auditLog}
        header={<AppText tone="neutral">{t('auditLog.intro')}</AppText>}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        empty={{ icon: 'history', message: t('auditLog.empty') }}
      />
    </Screen>
  );
}
