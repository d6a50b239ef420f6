import { listDepartmentPath, listDescendants } from '@daybench/rules/contacts/departmentTree';
import { useTranslation } from 'react-i18next';
import { useDepartments } from '../../contacts/directoryResources';
import { SelectField } from '../ui/SelectField';

/** Picks a department id, or null for `emptyLabel`. `excludedId` hides that department and those below it. */
export function DepartmentField({ emptyLabel, excludedId, ...fieldProps }) {
  const { t } = useTranslation();
  const departments = useDepartments().items.filter(({ id }) => id !== excludedId);
  const options = listDescendants(departments, null).map(({ id }) => ({
    value: id,
    label: listDepartmentPath(departments, id)
      .map(({ name }) => name)
      .join(' › '),
  }));
  return (
    <SelectField
      label={t('contacts.kinds.department')}
      options={[{ value: null, label: emptyLabel ?? t('departments.none') }, ...options]}
      {...fieldProps}
    />
  );
}
