import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** The heading of a card. `children` go under the title. */
export function IconHeading({ icon, tone, title, children }) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={48} />
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="titleMedium" selectable>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
