import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../ui/IconAction';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';

export function ApproverRuleStepRow({ step, order, disabled, onMoveUp, onRemove }) {
  const { t } = useTranslation();
  const isDepartmentHead = step.kind === 'departmentHead';
  const name = isDepartmentHead ? t('approverRules.departmentHead') : step.name;
  const actions = (
    <View style={styles.actions}>
      {order > 1 && (
        <IconAction
          icon="arrow-up"
          label={t('approverRules.moveUp', { name })}
          disabled={disabled}
          onPress={onMoveUp}
        />
      )}
      <IconAction
        icon="close"
        label={t('common.removeNamed', { name })}
        disabled={disabled}
        onPress={onRemove}
      />
    </View>
  );
  return (
    <ListRow
      title={`${order}. ${name}`}
      leading={
        <NameAvatar
          name={name}
          avatarUrl={step.avatarUrl}
          icon={isDepartmentHead ? 'account-tie-outline' : undefined}
          size={32}
        />
      }
      trailing={actions}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginVertical: -6 },
});
