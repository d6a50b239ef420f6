import { SECOND_MS, toEpochMs } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTimer } from '../../i18n/formatTimer';
import { usePersonalQrCode } from '../../qr/qrResources';
import { useQrImageExport } from '../../qr/useQrImageExport';
import { useNow } from '../../session/serverClock';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ResourceView } from '../ui/ResourceView';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';
import { SubmitError } from '../ui/SubmitError';
import { QrImage } from './QrImage';

/** The user's QR code with the id `nonce`, until it expires. */
export function PersonalQrCode({ nonce, onRenew }) {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const resource = usePersonalQrCode(nonce);
  const { imageRef, saving } = useQrImageExport('daybench-qr.png');

  function renderCode({ payload, expiresAt }) {
    const remainingSeconds = Math.floor((toEpochMs(expiresAt) - now) / SECOND_MS);
    if (remainingSeconds <= 0)
      return (
        <EmptyState
          icon="timer-off-outline"
          message={t('qr.expired')}
          actionLabel={t('qr.renew')}
          onAction={onRenew}
        />
      );
    return (
      <>
        <QrImage ref={imageRef} text={payload} label={t('qr.mine')} />
        <StatusTag
          label={t('qr.expiresIn', { time: formatTimer(remainingSeconds * SECOND_MS) })}
          tone={remainingSeconds < 60 ? 'warning' : 'neutral'}
          style={styles.countdown}
        />
        <AppText tone="neutral" style={styles.hint}>
          {t('qr.mineHint')}
        </AppText>
        <SubmitError submission={saving} />
        <Row minItemWidth={200}>
          <ActionButton
            icon="tray-arrow-down"
            label={t('qr.saveImage')}
            isBusy={saving.isSubmitting}
            onPress={saving.submit}
          />
          <ActionButton variant="secondary" icon="refresh" label={t('qr.renew')} onPress={onRenew} />
        </Row>
      </>
    );
  }

  return <ResourceView resource={resource}>{renderCode}</ResourceView>;
}

const styles = StyleSheet.create({
  countdown: { alignSelf: 'center' },
  hint: { textAlign: 'center' },
});
