import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { cancelMeeting } from '../../api/meetingApi';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';
import { useSubmit } from '../../data/useSubmit';
import { confirmAction } from '../../feedback/confirmation';

export function HostActions({ meeting, onChanged }) {
  const { t } = useTranslation();
  const cancellation = useSubmit(() => cancelMeeting(meeting.id), { onSuccess: onChanged });
  const isLive = meeting.status === 'live';
  const label = isLive ? t('meetings.end') : t('meetings.cancel');

  async function confirmCancellation() {
    const message = isLive ? t('meetings.endWarning') : t('meetings.cancelWarning');
    const question = {
      title: label,
      message,
      confirmLabel: label,
      cancelLabel: t('meetings.keep'),
      isDestructive: true,
    };
    if (await confirmAction(question)) cancellation.submit();
  }

  if (meeting.sourceType && !isLive) return null;
  return (
    <>
      <Row minItemWidth={150}>
        {!isLive && (
          <ActionButton
            variant="secondary"
            label={t('common.edit')}
            onPress={() => router.push(`/meetings/${meeting.id}/edit`)}
          />
        )}
        <ActionButton
          variant="secondary"
          isDestructive
          label={label}
          isBusy={cancellation.isSubmitting}
          onPress={confirmCancellation}
        />
      </Row>
      <SubmitError submission={cancellation} />
    </>
  );
}
