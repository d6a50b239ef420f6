import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FieldFrame } from '../ui/FieldFrame';
import { IconAction } from '../ui/IconAction';
import { PersonAvatar } from '../ui/PersonAvatar';
import { PeoplePicker } from './PeoplePicker';

/** `value` is an array of `{ userId, name, avatarUrl }`. `isOrdered` numbers the people. */
export function PeopleField({ label, addLabel, hint, error, value, onChange, isOrdered, ...pickerProps }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {value.map((person, index) => (
        <View key={person.userId} style={styles.person}>
          <PersonAvatar name={person.name} avatarUrl={person.avatarUrl} size={32} />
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
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PeoplePicker
          title={label}
          initialPeople={value}
          onConfirm={onChange}
          onClose={() => setIsPicking(false)}
          {...pickerProps}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  name: { flex: 1 },
});
