import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../src/components/ui/ActionButton';
import { ListRow } from '../../src/components/ui/ListRow';
import { Panel } from '../../src/components/ui/Panel';
import { Screen } from '../../src/components/ui/Screen';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { SubmitError } from '../../src/components/ui/SubmitError';
import { useConfirmedSubmit } from '../../src/data/useConfirmedSubmit';
import { deleteOwnAccount } from '../../src/profile/accountDeletion';
import { useCurrentUser } from '../../src/session/sessionStore';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const deletion = useConfirmedSubmit(deleteOwnAccount);
  const question = {
    title: t('accountDeletion.title'),
    message: t('accountDeletion.finalWarning'),
    confirmLabel: t('common.delete'),
  };

  const footer = (
    <>
      <SubmitError submission={deletion} />
      <ActionButton
        isDestructive
        label={t('accountDeletion.deleteMine')}
        isBusy={deletion.isSubmitting}
        onPress={() => deletion.confirm(question)}
      />
    </>
  );
  return (
    <Screen title={t('accountDeletion.title')} subtitle={user.email ?? user.phone}>
      <ScrollContent footer={footer}>
        <Panel isList>
          <ListRow
            icon="trash-can-outline"
            title={t('accountDeletion.removedTitle')}
            subtitle={t('accountDeletion.removed')}
          />
          <ListRow
            icon="archive-outline"
            title={t('accountDeletion.keptTitle')}
            subtitle={t('accountDeletion.kept')}
          />
          <ListRow
            icon="shield-account-outline"
            title={t('accountDeletion.onlyAdminTitle')}
            subtitle={t('accountDeletion.onlyAdmin')}
          />
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
