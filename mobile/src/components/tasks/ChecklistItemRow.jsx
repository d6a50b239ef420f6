import { StyleSheet } from 'react-native';
import { updateChecklistItem } from '../../api/taskListApi';
import { useSubmit } from '../../data/useSubmit';
import { SPACING } from '../../theme/tokens';
import { OptionRow } from '../ui/OptionRow';
import { SubmitError } from '../ui/SubmitError';

/** Each row has its own submission, so that several can be checked in quick succession. */
export function ChecklistItemRow({ taskId, item, onTaskChange }) {
  const toggle = useSubmit((isDone) => updateChecklistItem(taskId, item.id, { isDone }), {
    onSuccess: onTaskChange,
  });
  return (
    <>
      <OptionRow
        role="checkbox"
        title={item.text}
        tone={item.isDone ? 'neutral' : undefined}
        isChecked={item.isDone}
        aria-busy={toggle.isSubmitting}
        onPress={() => toggle.submit(!item.isDone)}
      />
      <SubmitError submission={toggle} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
