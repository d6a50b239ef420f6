import { isStepReassignable } from '@daybench/rules/requests/requestActions';
import { StyleSheet } from 'react-native';
import { listTimelineEntries } from '../../requests/requestTimeline';
import { useRequestFormat } from '../../requests/useRequestFormat';
import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { Timeline } from '../ui/Timeline';

/** With `onReassign(step)`, each waiting step has a button that calls it. */
export function ApprovalTimeline({ request, onReassign }) {
  const format = useRequestFormat();
  const { t } = format;

  function addReassignButton({ step, ...entry }) {
    if (!onReassign || !step || !isStepReassignable(request, step)) return entry;
    const content = (
      <ActionButton
        variant="text"
        label={t('requests.reassign')}
        style={styles.reassign}
        onPress={() => onReassign(step)}
      />
    );
    return { ...entry, content };
  }

  return (
    <Panel title={t('requests.timeline')}>
      <Timeline entries={listTimelineEntries(request, format).map(addReassignButton)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  reassign: { alignSelf: 'flex-start', marginLeft: -13, marginVertical: -8 },
});
