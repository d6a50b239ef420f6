import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { NameAvatar } from '../ui/NameAvatar';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

/** The top of a contact card. `chips` hold the props of StatusTags, and `children` are its actions. */
export function CardHeader({ name, avatarUrl, icon, subtitle, chips = [], children }) {
  const shownChips = chips.filter(Boolean);
  return (
    <Panel>
      <View style={styles.identity}>
        <NameAvatar name={name} avatarUrl={avatarUrl} icon={icon} size={88} />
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
              <StatusTag key={chip.label} {...chip} />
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
