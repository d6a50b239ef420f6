import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectedStationCard } from '../../../src/components/stations/SelectedStationCard';
import { StationMap } from '../../../src/components/stations/StationMap';
import { StationRow } from '../../../src/components/stations/StationRow';
import { Notice } from '../../../src/components/ui/Notice';
import { ResourceList } from '../../../src/components/ui/ResourceList';
import { Screen } from '../../../src/components/ui/Screen';
import { usePosition } from '../../../src/device/usePosition';
import { useIsWide } from '../../../src/navigation/useIsWide';
import { useNow } from '../../../src/session/serverClock';
import { useStations } from '../../../src/stations/useStations';
import { SIZES } from '../../../src/theme/tokens';

export default function StationsScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const now = useNow();
  const { position, updatePosition } = usePosition();
  const knownPosition = position.status === 'located' ? position : null;
  const stations = useStations(knownPosition);
  const [selectedId, setSelectedId] = useState(null);
  const selected = stations.items.find(({ id }) => id === selectedId) ?? stations.items[0];

  const header = selected && (
    <>
      <SelectedStationCard station={selected} now={now} />
      {!knownPosition && position.status !== 'locating' && (
        <Notice
          icon="map-marker-off-outline"
          message={t('stations.noPosition')}
          actionLabel={t('common.retry')}
          onAction={updatePosition}
        />
      )}
    </>
  );

  return (
    <Screen isFullWidth title={t('stations.title')}>
      <View style={isWide ? styles.wideLayout : styles.fill}>
        <View style={isWide ? styles.fill : selected && styles.phoneMap}>
          {selected && (
            <StationMap
              stations={stations.items}
              selectedId={selected.id}
              position={knownPosition}
              onSelect={setSelectedId}
            />
          )}
        </View>
        <View style={isWide ? styles.wideList : styles.fill}>
          <ResourceList
            // A new selection scrolls the list back to its card.
            key={selected?.id}
            resource={stations}
            items={stations.items.filter((station) => station !== selected)}
            header={header}
            renderItem={(station) => (
              <StationRow station={station} now={now} onPress={() => setSelectedId(station.id)} />
            )}
            empty={{
              icon: 'store-marker-outline',
              message: t(selected ? 'stations.noOthers' : 'stations.empty'),
            }}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideLayout: { flex: 1, flexDirection: 'row-reverse' },
  wideList: { width: SIZES.listPane },
  phoneMap: { height: '42%' },
});
