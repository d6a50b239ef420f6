import { listMemberIds } from '@daybench/rules/meetings/meetingRules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMeeting } from '../../api/meetingApi';
import { useSubmit } from '../../data/useSubmit';
import { useCurrentUser } from '../../session/sessionStore';
import { InviteeRow } from '../meetings/InviteeRow';
import { PeoplePicker } from '../people/PeoplePicker';
import { ActionButton } from '../ui/ActionButton';
import { AppDialog } from '../ui/AppDialog';
import { SubmitError } from '../ui/SubmitError';

export function CallPeopleDialog({ meeting, onClose }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isPicking, setIsPicking] = useState(false);
  const invitation = useSubmit((people) =>
    updateMeeting(meeting.id, { inviteeIds: [...meeting.inviteeIds, ...people.map(({ userId }) => userId)] }),
  );
  const canInvite = meeting.hostId === user.id && meeting.enterpriseId !== null && !meeting.sourceType;

  if (isPicking) {
    return (
      <PeoplePicker
        title={t('people.add')}
        enterpriseId={meeting.enterpriseId}
        excludedIds={listMemberIds(meeting)}
        onConfirm={invitation.submit}
        onClose={() => setIsPicking(false)}
      />
    );
  }
  const inviteButton = (
    <ActionButton
      icon="account-plus-outline"
      label={t('people.add')}
      isBusy={invitation.isSubmitting}
      onPress={() => setIsPicking(true)}
    />
  );
  return (
    <AppDialog title={t('call.people')} isList actions={canInvite && inviteButton} onClose={onClose}>
      <SubmitError submission={invitation} />
      {[meeting.host, ...meeting.invitees].map((member) => (
        <InviteeRow key={member.userId} meeting={meeting} member={member} />
      ))}
    </AppDialog>
  );
}
