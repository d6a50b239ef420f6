import { useTranslation } from 'react-i18next';
import { listAuditEntries } from '../api/auditApi';
import { useResource } from '../data/useResource';
import { useEnterprise } from '../session/sessionStore';

export function useAuditLog() {
  const enterprise = useEnterprise();
  const { i18n } = useTranslation();
  return useResource({
    key: ['auditLog', i18n.language],
    load: (page) => listAuditEntries(enterprise.id, page),
    refreshOn: ['enterprise.updated'],
  });
}
