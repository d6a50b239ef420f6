import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

export function CountCard({ icon, count, label, onPress }) {
  return (
    <Panel isList style={styles.panel}>
      <Touchable aria-label={`${label}: ${count}`} onPress={onPress} style={styles.card}>
        <Row>
          <IconTile icon={icon} tone={count > 0 ? 'primary' : 'neutral'} size={36} />
          <AppText variant="headlineSmall">{count}</AppText>
        </Row>
        <AppText tone="neutral">{label}</AppText>
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  card: { flexGrow: 1, padding: SPACING.md, gap: SPACING.sm },
});
