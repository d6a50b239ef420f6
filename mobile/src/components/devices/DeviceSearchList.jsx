import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevices } from '../../devices/deviceResources';
import { SPACING } from '../../theme/tokens';
import { ResourceList } from '../ui/ResourceList';
import { SearchField } from '../ui/SearchField';
import { DeviceRow } from './DeviceRow';

/** `empty` holds the EmptyState props for a register without devices. */
export function DeviceSearchList({ enterpriseId, empty, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const devices = useDevices(enterpriseId, searchText);
  return (
    <>
      <SearchField value={searchText} onChange={setSearchText} style={styles.search} />
      <ResourceList
        resource={devices}
        renderItem={(device) => <DeviceRow device={device} onPress={() => onSelect(device)} />}
        empty={{ icon: 'devices', ...(searchText ? { message: t('devices.noMatch') } : empty) }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
});
