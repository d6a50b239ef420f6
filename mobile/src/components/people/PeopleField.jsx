import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FieldFrame } from '../ui/FieldFrame';
import { IconAction } from '../ui/IconAction';
import { NameAvatar } from '../ui/NameAvatar';
import { PeoplePicker } from './PeoplePicker';

/** `value` is an array of `{ userId, name, avatarUrl }`. `isOrdered` numbers the people, and adds one at a time. */
export function PeopleField({
  label,
  addLabel,
  hint,
  error,
  value,
  onChange,
  isOrdered,
  maxCount = Infinity,
  excludedIds = [],
  ...pickerProps
}) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const selectionProps = isOrdered
    ? {
        maxCount: 1,
        excludedIds: [...excludedIds, ...value.map(({ userId }) => userId)],
        onConfirm: (people) => onChange([...value, ...people]),
      }
    : { maxCount, excludedIds, initialPeople: value, onConfirm: onChange };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {value.map((person, index) => (
        <View key={person.userId} style={styles.person}>
          <NameAvatar name={person.name} avatarUrl={person.avatarUrl} size={32} />
          <AppText variant="bodyLarge" style={styles.name}>
            {isOrdered ? `${index + 1}. ${person.name}` : person.name}
          </AppText>
          <IconAction
            icon="close"
            label={t('common.removeNamed', { name: person.name })}
            onPress={() => onChange(value.filter(({ userId }) => userId !== person.userId))}
          />
        </View>
      ))}
      <ActionButton
        variant="secondary"
        icon="account-plus-outline"
        label={addLabel ?? t('people.add')}
        disabled={isOrdered && value.length >= maxCount}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PeoplePicker
          title={label}
          onClose={() => setIsPicking(false)}
          {...selectionProps}
          {...pickerProps}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  name: { flex: 1, paddingVertical: SPACING.xs },
});
