import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DepartmentForm } from '../../../../src/components/contacts/DepartmentForm';
import { MessageScreen } from '../../../../src/components/ui/MessageScreen';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { useDepartments } from '../../../../src/contacts/directoryResources';

export default function DepartmentFormScreen() {
  const { t } = useTranslation();
  const { departmentId, parentId } = useLocalSearchParams();
  const departments = useDepartments({ needsFreshData: true });
  const department = departments.items.find(({ id }) => id === departmentId);
  const title = t(departmentId ? 'departments.edit' : 'departments.add');
  if (departmentId && departments.data && !department)
    return <MessageScreen title={title} icon="sitemap-outline" message={t('departments.gone')} />;
  return (
    <Screen title={title}>
      <ResourceContent resource={departments}>
        {() => <DepartmentForm department={department} parentId={parentId || null} />}
      </ResourceContent>
    </Screen>
  );
}
