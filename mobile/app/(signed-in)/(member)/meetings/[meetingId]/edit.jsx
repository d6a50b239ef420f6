import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { updateMeeting } from '../../../../../src/api/meetingApi';
import { MeetingForm } from '../../../../../src/components/meetings/MeetingForm';
import { ResourceContent } from '../../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../../src/components/ui/Screen';
import { toMeetingValues } from '../../../../../src/meetings/meetingFormValues';
import { useMeeting } from '../../../../../src/meetings/meetingResources';
import { goBack } from '../../../../../src/navigation/navigationActions';

export default function EditMeetingScreen() {
  const { t } = useTranslation();
  const { meetingId } = useLocalSearchParams();
  const resource = useMeeting(meetingId, { needsFreshData: true });
  return (
    <Screen title={t('meetings.edit')}>
      <ResourceContent resource={resource}>
        {(meeting) => (
          <MeetingForm
            enterpriseId={meeting.enterpriseId}
            defaultValues={toMeetingValues(meeting)}
            onSave={(input) => updateMeeting(meetingId, input)}
            onSaved={() => goBack(`/meetings/${meetingId}`)}
          />
        )}
      </ResourceContent>
    </Screen>
  );
}
