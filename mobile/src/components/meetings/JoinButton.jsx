import { findJoinError } from '@daybench/rules/meetings/meetingRules';
import { SECOND_MS } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { MODE_ICONS } from '../../meetings/meetingText';
import { openCallScreen } from '../../meetings/useStartCall';
import { useNow } from '../../session/serverClock';

export function JoinButton({ meeting, userId }) {
  const { t } = useTranslation();
  const errorCode = findJoinError(meeting, userId, useNow(SECOND_MS));
  return (
    <>
      {errorCode && (
        <AppText tone="neutral" style={styles.hint}>
          {t(`errors.${errorCode}`)}
        </AppText>
      )}
      <ActionButton
        icon={MODE_ICONS[meeting.mode]}
        label={t('meetings.join')}
        disabled={errorCode !== null}
        onPress={() => openCallScreen(meeting.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
