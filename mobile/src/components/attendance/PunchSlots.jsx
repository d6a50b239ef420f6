import { Row } from '../ui/Row';
import { PunchSlot } from './PunchSlot';

/** Both sides of the current work day. */
export function PunchSlots({ attendance, timeZone }) {
  const { firstIn, lastOut, latestPunch, expected } = attendance;
  // After an in-punch that ends a lunch break, the day's last out-punch is still to come.
  const finalOut = latestPunch?.kind === 'out' ? lastOut : null;
  return (
    <Row minItemWidth={120}>
      <PunchSlot
        kind="in"
        punch={firstIn}
        expectedAt={expected?.start}
        isMissing={Boolean(lastOut)}
        timeZone={timeZone}
      />
      <PunchSlot kind="out" punch={finalOut} expectedAt={expected?.end} timeZone={timeZone} />
    </Row>
  );
}
