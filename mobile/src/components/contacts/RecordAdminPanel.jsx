import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useEnterprise } from '../../session/sessionStore';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

/** Edit and Delete for a team or an external contact. It renders nothing for other people than admins. */
export function RecordAdminPanel({ editPath, deleteLabel, deleteWarning, deleteRecord, onDeleted }) {
  const { t } = useTranslation();
  const deletion = useConfirmedSubmit(deleteRecord, { onSuccess: () => onDeleted() });
  const question = { title: deleteLabel, message: deleteWarning, confirmLabel: t('common.delete') };
  if (useEnterprise().role !== 'admin') return null;
  return (
    <>
      <Panel isList>
        <ListRow icon="pencil-outline" title={t('common.edit')} onPress={() => router.push(editPath)} />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={deleteLabel}
          trailing={null}
          onPress={() => deletion.confirm(question)}
        />
      </Panel>
      <SubmitError submission={deletion} />
    </>
  );
}
