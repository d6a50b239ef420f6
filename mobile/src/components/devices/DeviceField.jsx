import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEnterprise } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { AppDialog } from '../ui/AppDialog';
import { TextField } from '../ui/TextField';
import { DeviceSearchList } from './DeviceSearchList';

/** `value` is `{ deviceId, name }`. `deviceId` is undefined for a typed name. */
export function DeviceField({ label, error, value, onChange, enterpriseId }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const [isPicking, setIsPicking] = useState(false);

  function selectDevice({ id, name }) {
    setIsPicking(false);
    onChange({ deviceId: id, name });
  }

  return (
    <View>
      <TextField
        label={label}
        error={error}
        placeholder={t('devices.namePlaceholder')}
        value={value.name}
        onChange={(name) => onChange({ deviceId: undefined, name })}
      />
      <ActionButton
        variant="text"
        icon={value.deviceId ? 'check-circle-outline' : 'devices'}
        label={t(value.deviceId ? 'devices.chooseAnother' : 'devices.choose')}
        onPress={() => setIsPicking(true)}
        style={styles.button}
      />
      {isPicking && (
        <AppDialog title={t('devices.title')} isTall onClose={() => setIsPicking(false)}>
          <DeviceSearchList
            enterpriseId={enterpriseId ?? enterprise.id}
            empty={{ message: t('devices.emptyPicker') }}
            onSelect={selectDevice}
          />
        </AppDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
