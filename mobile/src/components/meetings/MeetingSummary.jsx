import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { describeMeetingStatus, describeMeetingTime, MODE_ICONS } from '../../meetings/meetingText';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

export function MeetingSummary({ meeting, userId }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const status = describeMeetingStatus(meeting, userId, t);
  return (
    <Panel style={styles.panel}>
      <IconTile icon={MODE_ICONS[meeting.mode]} tone={status.tone} size={48} />
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="titleLarge" selectable>
          {meeting.title}
        </AppText>
        <AppText tone="neutral">{describeMeetingTime(meeting, formatInstant, 'fullDate')}</AppText>
        <Row style={styles.chips}>
          <StatusTag {...status} />
          <StatusTag label={t(`meetings.modes.${meeting.mode}`)} />
        </Row>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row' },
  texts: { flex: 1, gap: SPACING.xs },
  chips: { marginTop: SPACING.xs },
});
