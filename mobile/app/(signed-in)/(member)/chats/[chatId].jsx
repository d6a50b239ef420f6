import { useLocalSearchParams } from 'expo-router';
import { ConversationPane } from '../../../../src/components/chats/ConversationPane';
import { Screen } from '../../../../src/components/ui/Screen';
import { goBack } from '../../../../src/navigation/navigationActions';

export default function ConversationScreen() {
  const { chatId, sequence } = useLocalSearchParams();
  return (
    <ConversationPane
      key={chatId}
      chatId={chatId}
      initialSequence={Number(sequence)}
      frame={Screen}
      onLeave={() => goBack('/messages')}
    />
  );
}
