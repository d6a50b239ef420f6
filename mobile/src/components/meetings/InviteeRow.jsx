import { hasSeat } from '@daybench/rules/meetings/meetingRules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../ui/ListRow';
import { PersonAvatar } from '../ui/PersonAvatar';
import { StatusChip } from '../ui/StatusChip';

const ATTENDANCE_TONES = { seated: 'success', ringing: 'primary', missed: 'warning' };

export function InviteeRow({ meeting, member }) {
  const { t } = useTranslation();
  const attendance = hasSeat(meeting, member.userId) ? 'seated' : member.attendance;
  return (
    <ListRow
      title={member.name}
      subtitle={member.userId === meeting.hostId && t('meetings.host')}
      leading={<PersonAvatar name={member.name} avatarUrl={member.avatarUrl} size={36} />}
      trailing={
        attendance !== 'invited' && (
          <StatusChip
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
