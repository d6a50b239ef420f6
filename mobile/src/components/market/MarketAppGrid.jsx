import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Row } from '../ui/Row';
import { MarketAppCard } from './MarketAppCard';

export function MarketAppGrid({ apps }) {
  return (
    <Row minItemWidth={300} style={styles.grid}>
      {apps.map((app) => (
        <MarketAppCard key={app.id} app={app} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.md },
});
