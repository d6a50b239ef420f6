import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layOutTiles } from '../../meetings/tileLayout';
import { SPACING } from '../../theme/tokens';
import { CallTile } from './CallTile';

export function TileGrid({ remoteTiles, localTile }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const presenterTiles = remoteTiles.filter(({ devices }) => devices.screen);
  const tiles = [...presenterTiles, ...remoteTiles.filter(({ devices }) => !devices.screen), localTile];
  const frames = layOutTiles({
    tileCount: tiles.length,
    hasPresentation: presenterTiles.length > 0,
    width,
    height,
  });

  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.grid}>
      {tiles.map((tile, index) => (
        <CallTile key={tile.userId} tile={tile} frame={frames[index]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, margin: SPACING.sm, overflow: 'hidden' },
});
