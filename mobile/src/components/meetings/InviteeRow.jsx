import { hasSeat } from '@daybench/rules/meetings/meetingRules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { StatusTag } from '../ui/StatusTag';

const ATTENDANCE_TONES = { seated: 'success', ringing: 'primary', missed: 'warning' };

export function InviteeRow({ meeting, member }) {
  const { t } = useTranslation();
  const attendance = hasSeat(meeting, member.userId) ? 'seated' : member.attendance;
  return (
    <ListRow
      title={member.name}
      subtitle={member.userId === meeting.hostId && t('meetings.host')}
      leading={<NameAvatar name={member.name} avatarUrl={member.avatarUrl} size={36} />}
      trailing={
        attendance !== 'invited' && (
          <StatusTag
            label={t(`meetings.attendance.${attendance}`)}
            tone={ATTENDANCE_TONES[attendance]}
            style={styles.chip}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});
