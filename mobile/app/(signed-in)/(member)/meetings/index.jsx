import { MEETING_VIEWS } from '@daybench/rules/meetings/meetingSchemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MeetingRow } from '../../../../src/components/meetings/MeetingRow';
import { ActionButton } from '../../../../src/components/ui/ActionButton';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Row } from '../../../../src/components/ui/Row';
import { Screen } from '../../../../src/components/ui/Screen';
import { SegmentedTabs } from '../../../../src/components/ui/SegmentedTabs';
import { useMeetings } from '../../../../src/meetings/meetingResources';
import { useCurrentUser } from '../../../../src/session/sessionStore';
import { SPACING } from '../../../../src/theme/tokens';

export default function MeetingListScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [view, setView] = useState('upcoming');
  const meetings = useMeetings(view);

  return (
    <Screen title={t('meetings.title')}>
      <Row minItemWidth={150} style={styles.actions}>
        <ActionButton
          icon="video-outline"
          label={t('meetings.startNow')}
          onPress={() => router.push('/meetings/new?timing=now')}
        />
        <ActionButton
          variant="secondary"
          icon="calendar-plus-outline"
          label={t('meetings.book')}
          onPress={() => router.push('/meetings/new')}
        />
      </Row>
      <SegmentedTabs
        options={MEETING_VIEWS.map((value) => ({ value, label: t(`meetings.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <ResourceList
        key={view}
        resource={meetings}
        renderItem={(meeting) => (
          <MeetingRow
            meeting={meeting}
            userId={user.id}
            onPress={() => router.push(`/meetings/${meeting.id}`)}
          />
        )}
        empty={{ icon: 'video-outline', message: t(`meetings.emptyViews.${view}`) }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { padding: SPACING.md, paddingBottom: SPACING.sm },
});
