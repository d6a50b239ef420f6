import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useMemberSelector } from '../../chats/conversationContext';
import { splitMessageText } from '../../chats/messageText';
import { openLink } from '../../device/openLink';
import { AppText } from '../ui/AppText';

export function MessageBodyText({ message: { body, mentionIds = [] } }) {
  const { colors, fonts } = useTheme();
  const members = useMemberSelector((allMembers) => (mentionIds.length > 0 ? allMembers : null)) ?? [];
  const parts = splitMessageText(
    body,
    members.filter(({ userId }) => mentionIds.includes(userId)),
  );

  function renderPart({ text, isLink, userId }, index) {
    if (!isLink && !userId) return text;
    return (
      <Text
        key={index}
        role={isLink ? 'link' : undefined}
        onPress={isLink ? () => openLink(text) : undefined}
        style={[
          { color: colors.readMark },
          isLink ? styles.link : { fontFamily: fonts.titleMedium.fontFamily },
        ]}
      >
        {text}
      </Text>
    );
  }

  return (
    <AppText variant="bodyLarge" style={styles.text}>
      {parts.map(renderPart)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
});
