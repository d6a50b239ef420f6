import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelEvent } from '../../api/eventApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { goBack } from '../../navigation/navigationActions';
import { ActionButton } from '../ui/ActionButton';
import { MenuDialog } from '../ui/MenuDialog';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';

/** Edit and cancel. For a series, each first asks whether it applies to this occurrence or to all. */
export function OwnerActions({ event }) {
  const { t } = useTranslation();
  const [pendingAction, setPendingAction] = useState(null);
  const cancellation = useConfirmedSubmit((occurrenceDate) => cancelEvent(event.id, occurrenceDate), {
    onSuccess: () => goBack('/schedule'),
  });

  function openForm(occurrenceDate) {
    const path = `/events/${event.id}/edit`;
    router.push(occurrenceDate ? `${path}?occurrence=${occurrenceDate}` : path);
  }

  function confirmCancellation(occurrenceDate) {
    const question = {
      title: event.repeat && !occurrenceDate ? t('events.cancelSeriesTitle') : t('events.cancelTitle'),
      message: t('events.cancelWarning'),
      confirmLabel: t('events.cancel'),
      cancelLabel: t('events.keep'),
    };
    cancellation.confirm(question, occurrenceDate);
  }

  function startAction(title, runAction) {
    if (event.repeat) setPendingAction({ title, runAction });
    else runAction(null);
  }

  const scopeItems = [
    {
      label: t('events.thisOccurrence'),
      icon: 'calendar-blank-outline',
      onPress: () => pendingAction.runAction(event.occurrence.date),
    },
    { label: t('events.allOccurrences'), icon: 'repeat', onPress: () => pendingAction.runAction(null) },
  ];

  return (
    <>
      <SubmitError submission={cancellation} />
      <Row minItemWidth={150}>
        <ActionButton
          variant="secondary"
          isDestructive
          label={t('events.cancel')}
          isBusy={cancellation.isSubmitting}
          onPress={() => startAction(t('events.cancel'), confirmCancellation)}
        />
        <ActionButton label={t('common.edit')} onPress={() => startAction(t('events.edit'), openForm)} />
      </Row>
      {pendingAction && (
        <MenuDialog title={pendingAction.title} items={scopeItems} onClose={() => setPendingAction(null)} />
      )}
    </>
  );
}
