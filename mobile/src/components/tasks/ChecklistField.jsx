import { MAX_CHECKLIST_LENGTH } from '@daybench/rules/tasks/taskSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createRandomId } from '../../api/randomId';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { FieldFrame } from '../ui/FieldFrame';
import { IconAction } from '../ui/IconAction';
import { TextField } from '../ui/TextField';

/** `value` is an array of `{ id, text }`. */
export function ChecklistField({ label, error, value, onChange }) {
  const { t } = useTranslation();
  const canAddItem = value.length < MAX_CHECKLIST_LENGTH;
  const addItem = () => onChange([...value, { id: createRandomId(), text: '' }]);

  function renderItem(item, index) {
    const itemLabel = t('tasks.checklistItem', { number: index + 1 });
    const continuesList = canAddItem && index === value.length - 1 && item.text !== '';
    return (
      <View key={item.id} style={styles.item}>
        <View style={styles.input}>
          <TextField
            accessibilityLabel={itemLabel}
            autoFocus={item.text === ''}
            value={item.text}
            onChange={(text) => onChange(value.map((other) => (other === item ? { ...item, text } : other)))}
            blurOnSubmit={!continuesList}
            onSubmitEditing={continuesList ? addItem : undefined}
          />
        </View>
        <IconAction
          icon="close"
          label={t('common.removeNamed', { name: itemLabel })}
          onPress={() => onChange(value.filter((other) => other !== item))}
        />
      </View>
    );
  }

  return (
    <FieldFrame label={label} error={error}>
      {value.map(renderItem)}
      {canAddItem && (
        <ActionButton variant="secondary" icon="plus" label={t('tasks.addChecklistItem')} onPress={addItem} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.sm },
  input: { flex: 1 },
});
