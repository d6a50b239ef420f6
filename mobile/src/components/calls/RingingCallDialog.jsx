import { RING_TIMEOUT_MS } from '@daybench/rules/meetings/meetingRules';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { declineCall } from '../../api/meetingApi';
import { useSubmit } from '../../data/useSubmit';
import { useDeviceStore } from '../../device/deviceStore';
import { useCallStore } from '../../meetings/callStore';
import { startRingtone } from '../../meetings/ringtone';
import { openCallScreen } from '../../meetings/useStartCall';
import { useServices } from '../../services/servicesContext';
import { SPACING } from '../../theme/tokens';
import { CapacityNotice } from '../meetings/CapacityNotice';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { NameAvatar } from '../ui/NameAvatar';
import { CallButton } from './CallButton';

/** Closing the dialog silences the call without declining it. */
export function RingingCallDialog({ meeting, onDismiss }) {
  const { t } = useTranslation();
  const { push } = useServices();
  const { id, enterpriseId, host, mode, invitees } = meeting;
  const isInCall = useCallStore((state) => state.session !== null);
  const declining = useSubmit(() => declineCall(id));
  const title = t(`call.incoming.${mode}`);

  const dismissDialog = useEffectEvent(onDismiss);
  const announceCall = useEffectEvent(() => {
    Keyboard.dismiss();
    if (useDeviceStore.getState().isForeground) return;
    push.schedule({
      id: `call/${id}`,
      title,
      body: host.name,
      delayMs: 0,
      path: `/meetings/${id}`,
      enterpriseId,
    });
  });

  useEffect(() => (isInCall ? undefined : startRingtone()), [isInCall]);
  useEffect(() => {
    announceCall();
    // An app that has gone offline never learns that the ringing has stopped.
    const timer = setTimeout(() => dismissDialog(), RING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleAccept() {
    onDismiss();
    openCallScreen(id);
  }

  function handleDecline() {
    onDismiss();
    declining.submit();
  }

  return (
    <AppDialog title={title} hasInput onClose={onDismiss}>
      <View style={styles.caller}>
        <NameAvatar name={host.name} avatarUrl={host.avatarUrl} size={88} />
        <AppText variant="headlineSmall" style={styles.centered}>
          {host.name}
        </AppText>
        <AppText tone="neutral" style={styles.centered}>
          {meeting.title}
        </AppText>
      </View>
      <CapacityNotice personCount={invitees.length + 1} />
      <View style={styles.buttons}>
        <CallButton icon="phone-hangup" label={t('call.decline')} variant="hangUp" onPress={handleDecline} />
        <CallButton
          icon={mode === 'video' ? 'video' : 'phone'}
          label={t('call.accept')}
          variant="accept"
          onPress={handleAccept}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  caller: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  centered: { textAlign: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'space-evenly', paddingBottom: SPACING.sm },
});
