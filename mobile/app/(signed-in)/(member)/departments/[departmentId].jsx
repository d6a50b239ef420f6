import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DepartmentBrowser } from '../../../../src/components/contacts/DepartmentBrowser';
import { Screen } from '../../../../src/components/ui/Screen';
import { openEntryScreen } from '../../../../src/contacts/directoryEntries';
import { goBack } from '../../../../src/navigation/navigationActions';

export default function DepartmentScreen() {
  const { t } = useTranslation();
  const { departmentId } = useLocalSearchParams();
  return (
    <Screen title={t('contacts.kinds.department')}>
      <DepartmentBrowser
        departmentId={departmentId}
        onOpen={openEntryScreen}
        onDeleted={() => goBack('/contacts')}
      />
    </Screen>
  );
}
