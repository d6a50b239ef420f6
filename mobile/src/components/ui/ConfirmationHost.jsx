import { useTranslation } from 'react-i18next';
import { answerConfirmation, useConfirmationStore } from '../../feedback/confirmation';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';

/** Shows the question of `confirmAction`. Mounted once, at the root. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const question = useConfirmationStore((state) => state.question);
  if (!question) return null;

  const actions = (
    <>
      <ActionButton
        variant="text"
        label={question.cancelLabel ?? t('common.cancel')}
        onPress={() => answerConfirmation(false)}
      />
      <ActionButton
        label={question.confirmLabel}
        isDestructive={question.isDestructive}
        onPress={() => answerConfirmation(true)}
      />
    </>
  );
  return (
    <AppDialog title={question.title} actions={actions} onClose={() => answerConfirmation(false)}>
      <AppText variant="bodyLarge">{question.message}</AppText>
    </AppDialog>
  );
}
