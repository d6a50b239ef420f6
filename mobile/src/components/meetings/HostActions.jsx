import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { cancelMeeting } from '../../api/meetingApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';

export function HostActions({ meeting, onChanged }) {
  const { t } = useTranslation();
  const cancellation = useConfirmedSubmit(() => cancelMeeting(meeting.id), { onSuccess: onChanged });
  const isLive = meeting.status === 'live';
  const label = isLive ? t('meetings.end') : t('meetings.cancel');

  const message = isLive ? t('meetings.endWarning') : t('meetings.cancelWarning');
  const question = { title: label, message, confirmLabel: label, cancelLabel: t('meetings.keep') };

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
          onPress={() => cancellation.confirm(question)}
        />
      </Row>
      <SubmitError submission={cancellation} />
    </>
  );
}
