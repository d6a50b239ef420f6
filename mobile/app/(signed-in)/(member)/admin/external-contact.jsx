import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ExternalContactForm } from '../../../../src/components/contacts/ExternalContactForm';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { useExternalContact } from '../../../../src/contacts/directoryResources';

export default function ExternalContactFormScreen() {
  const { t } = useTranslation();
  const { contactId } = useLocalSearchParams();
  const resource = useExternalContact(contactId, { isEnabled: Boolean(contactId), needsFreshData: true });
  const renderForm = (contact) => <ExternalContactForm contact={contact} />;
  return (
    <Screen title={t(contactId ? 'externalContacts.edit' : 'externalContacts.add')}>
      {contactId ? <ResourceContent resource={resource}>{renderForm}</ResourceContent> : renderForm()}
    </Screen>
  );
}
