import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAudioInterruption } from '../../chats/audioAvailability';
import { useVoiceCapture } from '../../chats/useVoiceCapture';
import { showErrorToast } from '../../feedback/toasts';
import { formatTimer } from '../../i18n/formatTimer';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconAction } from '../ui/IconAction';

const MIN_DURATION_MS = 500;

/** Records while it is mounted. */
export function VoiceCaptureBar({ onSend, onClose }) {
  const { t } = useTranslation();
  const [isFinishing, setIsFinishing] = useState(false);
  const { durationMs, finishRecording } = useVoiceCapture(reportFailure);
  useAudioInterruption(onClose);

  function reportFailure() {
    showErrorToast(t('chats.recordingFailed'));
    onClose();
  }

  function sendRecording() {
    setIsFinishing(true);
    finishRecording().then(onSend).then(onClose, reportFailure);
  }

  return (
    <View style={styles.bar}>
      <IconAction
        icon="delete-outline"
        label={t('chats.discardRecording')}
        disabled={isFinishing}
        onPress={onClose}
      />
      <Icon name="record" tone="error" />
      <AppText variant="bodyLarge" style={styles.status}>
        {t('chats.recording', { duration: formatTimer(durationMs) })}
      </AppText>
      <IconAction
        isFilled
        icon="send"
        label={t('chats.send')}
        disabled={isFinishing || durationMs < MIN_DURATION_MS}
        onPress={sendRecording}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  status: { flex: 1 },
});
