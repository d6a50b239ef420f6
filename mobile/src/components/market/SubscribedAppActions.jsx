import { useTranslation } from 'react-i18next';
import { endSubscription } from '../../api/marketApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { openLink } from '../../device/openLink';
import { ActionButton } from '../ui/ActionButton';
import { SubmitError } from '../ui/SubmitError';

export function SubscribedAppActions({ app }) {
  const { t } = useTranslation();
  const ending = useConfirmedSubmit(() => endSubscription(app.requestId));
  const question = {
    title: t('market.end'),
    message: t('market.endWarning', { name: app.name }),
    confirmLabel: t('market.end'),
  };
  return (
    <>
      {app.url && (
        <ActionButton icon="open-in-new" label={t('market.open')} onPress={() => openLink(app.url)} />
      )}
      <SubmitError submission={ending} />
      {app.requestId && (
        <ActionButton
          variant="secondary"
          isDestructive
          label={t('market.end')}
          isBusy={ending.isSubmitting}
          onPress={() => ending.confirm(question)}
        />
      )}
    </>
  );
}
