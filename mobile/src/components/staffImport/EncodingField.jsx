import { IMPORT_ENCODINGS } from '@daybench/rules/invitations/invitationSchemas';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../ui/SelectField';

export function EncodingField(fieldProps) {
  const { t } = useTranslation();
  const options = IMPORT_ENCODINGS.map((value) => ({ value, label: t(`staffImport.encodings.${value}`) }));
  return (
    <SelectField
      label={t('staffImport.encoding')}
      hint={t('staffImport.encodingHint')}
      options={options}
      {...fieldProps}
    />
  );
}
