import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useExternalContacts } from '../../contacts/directoryResources';
import { useEnterprise } from '../../session/sessionStore';
import { ResourceList } from '../ui/ResourceList';
import { EntryRow } from './EntryRow';

export function ExternalContactList(rowProps) {
  const { t } = useTranslation();
  const isAdmin = useEnterprise().role === 'admin';
  const contacts = useExternalContacts();
  const addAction = {
    actionLabel: t('externalContacts.add'),
    onAction: () => router.push('/admin/external-contact'),
  };
  return (
    <ResourceList
      resource={contacts}
      renderItem={(contact) => (
        <EntryRow entry={{ ...contact, kind: 'external', detail: contact.company }} {...rowProps} />
      )}
      empty={{
        icon: 'card-account-phone-outline',
        message: t('externalContacts.empty'),
        ...(isAdmin && addAction),
      }}
    />
  );
}
