import { MAX_MOVED_MEMBER_COUNT } from '@daybench/rules/contacts/contactSchemas';
import { listChildDepartments } from '@daybench/rules/contacts/departmentTree';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '../people/PeoplePicker';
import { MenuButton } from '../ui/MenuButton';
import { DepartmentOrderDialog } from './DepartmentOrderDialog';

/** An admin's actions on `department`, or on the top level without one. */
export function DepartmentMenu({ departments, department, onMovePeople, onDelete }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState(null);
  const children = listChildDepartments(departments, department?.id ?? null);
  const closeDialog = () => setOpenDialog(null);

  const items = [
    {
      icon: 'plus',
      label: t(department ? 'departments.addChild' : 'departments.add'),
      onPress: () => router.push(`/admin/department?parentId=${department?.id ?? ''}`),
    },
    children.length > 1 && {
      icon: 'swap-vertical',
      label: t('departments.reorder'),
      onPress: () => setOpenDialog('order'),
    },
  ];
  if (department) {
    const question = {
      title: t('departments.delete'),
      message: t('contacts.deleteWarning', { name: department.name }),
      confirmLabel: t('common.delete'),
    };
    items.push(
      {
        icon: 'account-arrow-right-outline',
        label: t('departments.movePeople'),
        onPress: () => setOpenDialog('people'),
      },
      {
        icon: 'pencil-outline',
        label: t('departments.edit'),
        onPress: () => router.push(`/admin/department?departmentId=${department.id}`),
      },
      {
        icon: 'trash-can-outline',
        label: t('departments.delete'),
        isDestructive: true,
        onPress: () => onDelete(question),
      },
    );
  }

  return (
    <>
      <MenuButton label={t('departments.manage')} items={items} />
      {openDialog === 'order' && <DepartmentOrderDialog departments={children} onClose={closeDialog} />}
      {openDialog === 'people' && (
        <PeoplePicker
          title={t('departments.movePeople')}
          maxCount={MAX_MOVED_MEMBER_COUNT}
          onConfirm={(people) => people.length > 0 && onMovePeople(people)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
