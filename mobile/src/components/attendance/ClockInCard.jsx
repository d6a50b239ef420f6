import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { useEnterprise } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StatusChip } from '../ui/StatusChip';
import { PunchSlot } from './PunchSlot';

function getDayStatus({ firstIn, lastOut, isRestDay, expected }) {
  if (lastOut) return 'out';
  if (firstIn) return 'in';
  if (isRestDay) return 'restDay';
  return expected ? 'notIn' : 'onLeave';
}

export function ClockInCard({ attendance }) {
  const { t } = useTranslation();
  const { formatZoneSuffix } = useFormatter();
  const { timeZone } = useEnterprise();
  const { firstIn, lastOut, expected, shiftEnd } = attendance;
  const status = getDayStatus(attendance);

  return (
    <Panel
      title={t('punch.cardTitle') + formatZoneSuffix(shiftEnd, timeZone)}
      action={
        <StatusChip tone={status === 'in' ? 'success' : 'neutral'} label={t(`punch.dayStatus.${status}`)} />
      }
    >
      <Row minItemWidth={120}>
        <PunchSlot
          kind="in"
          punch={firstIn}
          expectedAt={expected?.start}
          isMissing={Boolean(lastOut)}
          timeZone={timeZone}
        />
        <PunchSlot kind="out" punch={lastOut} expectedAt={expected?.end} timeZone={timeZone} />
      </Row>
      <ActionButton
        icon="map-marker-check-outline"
        label={t('punch.title')}
        onPress={() => router.push('/punch')}
      />
    </Panel>
  );
}
