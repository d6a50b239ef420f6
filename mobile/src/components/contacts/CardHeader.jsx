import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { PersonAvatar } from '../ui/PersonAvatar';
import { Row } from '../ui/Row';
import { StatusChip } from '../ui/StatusChip';

/** The top of a contact card. `chips` hold the props of StatusChips, and `children` are its actions. */
export function CardHeader({ name, avatarUrl, icon, subtitle, chips = [], children }) {
  const shownChips = chips.filter(Boolean);
  return (
    <Panel>
      <View style={styles.identity}>
        <PersonAvatar name={name} avatarUrl={avatarUrl} icon={icon} size={88} />
        <View>
          <AppText role="heading" aria-level={2} variant="headlineSmall" selectable style={styles.centered}>
            {name}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="bodyLarge" tone="neutral" style={styles.centered}>
              {subtitle}
            </AppText>
          )}
        </View>
        {shownChips.length > 0 && (
          <Row style={styles.chips}>
            {shownChips.map((chip) => (
              <StatusChip key={chip.label} {...chip} />
            ))}
          </Row>
        )}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  centered: { textAlign: 'center' },
  chips: { justifyContent: 'center' },
});
