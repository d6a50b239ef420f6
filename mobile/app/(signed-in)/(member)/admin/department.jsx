import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DepartmentForm } from '../../../../src/components/contacts/DepartmentForm';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { useDepartments } from '../../../../src/contacts/directoryResources';

export default function DepartmentFormScreen() {
  const { t } = useTranslation();
  const { departmentId, parentId } = useLocalSearchParams();
  const departments = useDepartments({ needsFreshData: true });
  return (
    <Screen title={t(departmentId ? 'departments.edit' : 'departments.add')}>
      <ResourceContent resource={departments}>
        {({ items }) => (
          <DepartmentForm
            department={items.find(({ id }) => id === departmentId)}
            parentId={parentId || null}
          />
        )}
      </ResourceContent>
    </Screen>
  );
}
