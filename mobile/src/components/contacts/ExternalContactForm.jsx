import { externalContactCreateSchema } from '@daybench/rules/contacts/contactSchemas';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createExternalContact, updateExternalContact } from '../../api/directoryApi';
import { useServerForm } from '../../data/useServerForm';
import { closeSavedForm } from '../../navigation/closeSavedForm';
import { useEnterprise } from '../../session/sessionStore';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';

/** Edits `contact`, or creates one without it. */
export function ExternalContactForm({ contact }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const form = useServerForm({
    schema: externalContactCreateSchema,
    defaultValues: contact
      ? { ...contact, phone: contact.formattedPhone }
      : { name: '', company: '', phone: '', note: '' },
    action: (input) =>
      contact ? updateExternalContact(contact.id, input) : createExternalContact(enterprise.id, input),
    onSuccess: contact ? closeSavedForm : ({ id }) => router.replace(`/external-contacts/${id}`),
  });

  return (
    <FormContent form={form} submitLabel={t('common.save')}>
      <Panel>
        <FormField form={form} name="name" label={t('contacts.name')} autoCapitalize="words" />
        <FormField form={form} name="company" label={t('externalContacts.company')} />
        <FormField form={form} name="phone" label={t('contacts.phone')} inputMode="tel" />
        <FormField
          form={form}
          name="note"
          label={t('externalContacts.note')}
          hint={t('externalContacts.visibilityHint')}
          multiline
        />
      </Panel>
    </FormContent>
  );
}
