import { departmentCreateSchema } from '@daybench/rules/contacts/contactSchemas';
import { useTranslation } from 'react-i18next';
import { createDepartment, updateDepartment } from '../../api/directoryApi';
import { useServerForm } from '../../data/useServerForm';
import { closeSavedForm } from '../../navigation/closeSavedForm';
import { useEnterprise } from '../../session/sessionStore';
import { PeopleField } from '../people/PeopleField';
import { FormContent } from '../ui/FormContent';
import { FormField } from '../ui/FormField';
import { Panel } from '../ui/Panel';
import { DepartmentField } from './DepartmentField';

/** Edits `department`, or creates one under `parentId`. */
export function DepartmentForm({ department, parentId }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const form = useServerForm({
    schema: departmentCreateSchema,
    defaultValues: {
      name: department?.name ?? '',
      parentId: department ? department.parentId : parentId,
      heads: department?.headId ? [{ userId: department.headId, name: department.headName }] : [],
    },
    toInput: (values) => ({ ...values, headId: values.heads[0]?.userId ?? null }),
    action: (input) =>
      department ? updateDepartment(department.id, input) : createDepartment(enterprise.id, input),
    onSuccess: closeSavedForm,
  });

  return (
    <FormContent form={form} submitLabel={t('common.save')}>
      <Panel>
        <FormField form={form} name="name" label={t('departments.name')} />
        <FormField
          form={form}
          name="parentId"
          component={DepartmentField}
          label={t('departments.parent')}
          emptyLabel={enterprise.name}
          excludedId={department?.id}
        />
        <FormField
          form={form}
          name="heads"
          component={PeopleField}
          label={t('departments.head')}
          addLabel={t('departments.chooseHead')}
          hint={t('departments.headHint')}
          maxCount={1}
        />
      </Panel>
    </FormContent>
  );
}
