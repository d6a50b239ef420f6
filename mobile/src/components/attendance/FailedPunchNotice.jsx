import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { openCorrectionForm } from '../../attendance/attendanceLinks';
import { useAttendance } from '../../attendance/attendanceResources';
import { removeFailedPunch } from '../../attendance/failedPunchStore';
import { needsCorrection } from '../../attendance/workDayState';
import { useFormatter } from '../../i18n/useFormatter';
import { useEnterprise } from '../../session/sessionStore';
import { RADIUS } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

/** Offers the punch `attempt` that got no answer as a correction, until one is no longer needed. */
export function FailedPunchNotice({ attempt }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatInstant } = useFormatter();
  const { id: enterpriseId, timeZone } = useEnterprise();
  const { data: attendance } = useAttendance('today', { at: attempt.at });
  const isResolved = attendance !== undefined && !needsCorrection(attempt, attendance);

  useEffect(() => {
    if (isResolved) removeFailedPunch(enterpriseId, attempt);
  }, [isResolved, enterpriseId, attempt]);

  if (isResolved) return null;
  return (
    <View style={[styles.notice, { backgroundColor: tones.warning.tint }]}>
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={t(`punch.failed.${attempt.kind}`, { time: formatInstant(attempt.at, 'dateTime', timeZone) })}
      />
      <Row style={styles.actions}>
        <ActionButton
          variant="text"
          label={t('punch.dismiss')}
          onPress={() => removeFailedPunch(enterpriseId, attempt)}
        />
        <ActionButton
          variant="text"
          label={t('attendance.requestCorrection')}
          onPress={() => openCorrectionForm(attempt)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control },
  actions: { justifyContent: 'flex-end', gap: 0 },
});
