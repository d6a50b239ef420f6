import { listMemberIds } from '@daybench/rules/meetings/meetingRules';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ui/ActionButton';
import { SubmitError } from '../ui/SubmitError';
import { MODE_ICONS } from '../../meetings/meetingText';
import { useStartCall } from '../../meetings/useStartCall';

export function CallAgainButton({ meeting }) {
  const { t } = useTranslation();
  const startCall = useStartCall();
  const { enterpriseId, mode, title } = meeting;
  return (
    <>
      <SubmitError submission={startCall} />
      <ActionButton
        icon={MODE_ICONS[mode]}
        label={t('meetings.callAgain')}
        isBusy={startCall.isSubmitting}
        onPress={() => startCall.submit({ enterpriseId, mode, title, inviteeIds: listMemberIds(meeting) })}
      />
    </>
  );
}
