import { useTranslation } from 'react-i18next';
import { ImportInstructions } from '../../../../src/components/staffImport/ImportInstructions';
import { ImportPreview } from '../../../../src/components/staffImport/ImportPreview';
import { Screen } from '../../../../src/components/ui/Screen';
import { useStaffImport } from '../../../../src/staffImport/useStaffImport';

export default function StaffImportScreen() {
  const { t } = useTranslation();
  const staffImport = useStaffImport();
  return (
    <Screen title={t('staffImport.title')} subtitle={staffImport.source?.file.name}>
      {staffImport.preview ? (
        <ImportPreview staffImport={staffImport} />
      ) : (
        <ImportInstructions staffImport={staffImport} />
      )}
    </Screen>
  );
}
