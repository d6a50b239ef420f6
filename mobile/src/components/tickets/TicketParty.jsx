import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { NameAvatar } from '../ui/NameAvatar';

export function TicketParty({ name, avatarUrl, captions }) {
  return (
    <View style={styles.party}>
      <NameAvatar name={name} avatarUrl={avatarUrl} size={36} />
      <View style={styles.texts}>
        <AppText variant="bodyLarge">{name}</AppText>
        <AppText variant="bodySmall" tone="neutral">
          {captions.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  party: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
