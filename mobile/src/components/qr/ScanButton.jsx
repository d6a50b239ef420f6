import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../ui/IconAction';

export function ScanButton() {
  const { t } = useTranslation();
  return <IconAction icon="qrcode-scan" label={t('qr.scan')} onPress={() => router.push('/scan')} />;
}
