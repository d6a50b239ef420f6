import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { describeMessage } from '../../chats/messageText';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export function MessageQuote({ message, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.quote, { borderColor: colors.readMark }, style]}>
      <AppText variant="labelMedium" numberOfLines={1} style={{ color: colors.readMark }}>
        {message.senderName}
      </AppText>
      <AppText tone="neutral" numberOfLines={1}>
        {describeMessage(message, t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, paddingLeft: SPACING.sm, marginVertical: SPACING.xs },
});
