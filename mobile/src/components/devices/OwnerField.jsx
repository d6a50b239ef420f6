import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonField } from '../people/PersonField';
import { ActionButton } from '../ui/ActionButton';

export function OwnerField(props) {
  const { t } = useTranslation();
  return (
    <View>
      <PersonField hint={t('devices.ownerHint')} {...props} />
      {props.value && (
        <ActionButton variant="text" label={t('devices.makeShared')} onPress={() => props.onChange(null)} />
      )}
    </View>
  );
}
