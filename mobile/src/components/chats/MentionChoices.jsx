import { buildSearchText } from '@daybench/rules/searchText';
import { ScrollView, StyleSheet } from 'react-native';
import { useCurrentUser } from '../../session/sessionStore';
import { MemberRow } from './MemberRow';

const MAX_CHOICE_COUNT = 20;

export function MentionChoices({ members, query, onChoose }) {
  const user = useCurrentUser();
  const term = buildSearchText([query]);
  const choices = members.filter(
    ({ userId, name }) => userId !== user.id && buildSearchText([name]).includes(term),
  );
  if (choices.length === 0) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.choices}>
      {choices.slice(0, MAX_CHOICE_COUNT).map((member) => (
        <MemberRow key={member.userId} member={member} trailing={null} onPress={() => onChoose(member)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  choices: { maxHeight: 160 },
});
