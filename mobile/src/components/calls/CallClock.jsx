import { SECOND_MS } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { formatTimer } from '../../i18n/formatTimer';
import { useCallStore } from '../../meetings/callStore';
import { useNow } from '../../session/serverClock';
import { AppText } from '../ui/AppText';

/** The time spent in the call. Takes the props of AppText. */
export function CallClock(textProps) {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const joinedAt = useCallStore((state) => state.joinedAt);
  const isConnecting = useCallStore(
    (state) => state.serverStatus !== 'connected' || state.mediaStatus === 'connecting',
  );
  return (
    <AppText {...textProps}>{isConnecting ? t('call.connecting') : formatTimer(now - joinedAt)}</AppText>
  );
}
