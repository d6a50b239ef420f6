import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createMeeting } from '../../../../src/api/meetingApi';
import { MeetingForm } from '../../../../src/components/meetings/MeetingForm';
import { Screen } from '../../../../src/components/ui/Screen';
import { getNewMeetingValues } from '../../../../src/meetings/meetingFormValues';
import { openCallScreen } from '../../../../src/meetings/useStartCall';
import { getNow } from '../../../../src/session/serverClock';
import { useCurrentUser, useEnterprise } from '../../../../src/session/sessionStore';

function openMeeting({ id, isInstant }) {
  router.replace(`/meetings/${id}`);
  if (isInstant) openCallScreen(id);
}

export default function NewMeetingScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const enterprise = useEnterprise();
  const { timing, inviteeId, inviteeName, friend } = useLocalSearchParams();
  const enterpriseId = friend ? null : enterprise.id;
  const defaultValues = getNewMeetingValues({
    title: timing === 'now' ? t('meetings.defaultTitle', { name: user.name }) : '',
    timing: timing === 'now' ? 'now' : 'later',
    invitees: inviteeId ? [{ userId: inviteeId, name: inviteeName }] : [],
    now: getNow(),
  });

  return (
    <Screen title={t('meetings.new')}>
      <MeetingForm
        isNew
        enterpriseId={enterpriseId}
        defaultValues={defaultValues}
        onSave={(input) => createMeeting(enterpriseId, input)}
        onSaved={openMeeting}
      />
    </Screen>
  );
}
