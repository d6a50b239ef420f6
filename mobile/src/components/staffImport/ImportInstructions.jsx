import { MAX_IMPORT_FILE_MB, MAX_IMPORT_ROW_COUNT } from '@daybench/rules/invitations/invitationSchemas';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { ScrollContent } from '../ui/ScrollContent';
import { SubmitError } from '../ui/SubmitError';
import { EncodingField } from './EncodingField';

const COLUMNS = [
  { icon: 'account-outline', labelKey: 'contacts.name', hintKey: 'staffImport.hints.name' },
  { icon: 'email-outline', labelKey: 'contacts.email', hintKey: 'staffImport.hints.email' },
  { icon: 'phone-outline', labelKey: 'contacts.phone', hintKey: 'staffImport.hints.phone' },
  { icon: 'sitemap-outline', labelKey: 'contacts.kinds.department', hintKey: 'staffImport.hints.department' },
  { icon: 'briefcase-outline', labelKey: 'contacts.jobTitle', hintKey: 'staffImport.hints.title' },
];

export function ImportInstructions({ staffImport: { source, reading, chooseFile, changeSource } }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <SubmitError submission={reading} />
      {/* A header in the wrong encoding is not recognised. */}
      {reading.error?.code === 'staffHeaderMissing' && (
        <EncodingField value={source.encoding} onChange={(encoding) => changeSource({ encoding })} />
      )}
      <ActionButton
        icon="file-upload-outline"
        label={t('staffImport.chooseFile')}
        isBusy={reading.isSubmitting}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <ScrollContent footer={footer}>
      <AppText variant="bodyLarge">{t('staffImport.intro')}</AppText>
      <Panel isList title={t('staffImport.columns')}>
        {COLUMNS.map(({ icon, labelKey, hintKey }) => (
          <ListRow key={labelKey} icon={icon} title={t(labelKey)} subtitle={t(hintKey)} />
        ))}
      </Panel>
      <AppText tone="neutral">
        {t('staffImport.limits', { rowCount: MAX_IMPORT_ROW_COUNT, size: MAX_IMPORT_FILE_MB })}
      </AppText>
    </ScrollContent>
  );
}
