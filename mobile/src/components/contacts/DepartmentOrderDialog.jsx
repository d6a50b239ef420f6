import { useTranslation } from 'react-i18next';
import { updateDepartment } from '../../api/directoryApi';
import { useSubmit } from '../../data/useSubmit';
import { ActionButton } from '../ui/ActionButton';
import { AppDialog } from '../ui/AppDialog';
import { IconAction } from '../ui/IconAction';
import { ListRow } from '../ui/ListRow';
import { SubmitError } from '../ui/SubmitError';

/** Reorders the sibling `departments`. Each step is saved at once. */
export function DepartmentOrderDialog({ departments, onClose }) {
  const { t } = useTranslation();
  const move = useSubmit(({ id, order }) => updateDepartment(id, { order }));

  function renderButtons({ id, name }, index) {
    return (
      <>
        <IconAction
          icon="arrow-up"
          label={t('departments.moveUp', { name })}
          disabled={index === 0}
          onPress={() => move.submit({ id, order: index - 1 })}
        />
        <IconAction
          icon="arrow-down"
          label={t('departments.moveDown', { name })}
          disabled={index === departments.length - 1}
          onPress={() => move.submit({ id, order: index + 1 })}
        />
      </>
    );
  }

  return (
    <AppDialog
      title={t('departments.reorder')}
      isList
      actions={<ActionButton label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SubmitError submission={move} />
      {departments.map((department, index) => (
        <ListRow key={department.id} title={department.name} trailing={renderButtons(department, index)} />
      ))}
    </AppDialog>
  );
}
