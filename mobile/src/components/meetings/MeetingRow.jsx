import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { describeMeetingStatus, describeMeetingTime, MODE_ICONS } from '../../meetings/meetingText';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

export function MeetingRow({ meeting, userId, onPress }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const status = describeMeetingStatus(meeting, userId, t);
  return (
    <ListRow
      title={meeting.title}
      subtitle={describeMeetingTime(meeting, formatInstant, 'date')}
      leading={<IconTile icon={MODE_ICONS[meeting.mode]} tone={status.tone} />}
      onPress={onPress}
    >
      <Row>
        {meeting.status !== 'scheduled' && <StatusTag {...status} />}
        <AppText variant="bodySmall" tone="neutral">
          {meeting.host.name} · {t('meetings.personCount', { count: meeting.invitees.length + 1 })}
        </AppText>
      </Row>
    </ListRow>
  );
}
