import { useTranslation } from 'react-i18next';
import { CardHeader } from '../../src/components/contacts/CardHeader';
import { QrViewfinder } from '../../src/components/qr/QrViewfinder';
import { ActionButton } from '../../src/components/ui/ActionButton';
import { LoadingState } from '../../src/components/ui/LoadingState';
import { Notice } from '../../src/components/ui/Notice';
import { Row } from '../../src/components/ui/Row';
import { Screen } from '../../src/components/ui/Screen';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { SubmitError } from '../../src/components/ui/SubmitError';
import { getFriendChip } from '../../src/friends/friendStatus';
import { useQrScan } from '../../src/qr/useQrScan';

export default function ScanScreen() {
  const { t } = useTranslation();
  const scan = useQrScan();
  const { friend, error } = scan;

  function renderBody() {
    if (scan.isSubmitting) return <LoadingState />;
    if (friend)
      return (
        <CardHeader name={friend.name} avatarUrl={friend.avatarUrl} chips={[getFriendChip(friend, t)]} />
      );
    if (error?.code === 'ownQrCode') return <Notice icon="account-outline" message={error.message} />;
    if (error) return <SubmitError submission={scan} />;
    return <QrViewfinder onScan={(payload) => scan.submit({ payload })} />;
  }

  const footer = (
    <Row minItemWidth={200}>
      {(friend || error) && (
        <ActionButton icon="qrcode-scan" label={t('qr.scanAgain')} onPress={scan.reset} />
      )}
      <ActionButton
        variant="secondary"
        icon="image-outline"
        label={t('qr.fromImage')}
        onPress={scan.scanPickedImage}
      />
    </Row>
  );
  return (
    <Screen title={t('qr.scan')}>
      <ScrollContent footer={footer}>{renderBody()}</ScrollContent>
    </Screen>
  );
}
