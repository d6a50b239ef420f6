import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { PersonAvatar } from '../ui/PersonAvatar';
import { StatusChip } from '../ui/StatusChip';

const RESPONSE_TONES = { owner: 'primary', accepted: 'success', declined: 'error', pending: 'neutral' };

export function AttendeeList({ event }) {
  const { t } = useTranslation();
  const owner = {
    userId: event.ownerId,
    name: event.ownerName,
    avatarUrl: event.ownerAvatarUrl,
    response: 'owner',
  };
  const people = [owner, ...event.attendees];
  return (
    <Panel
      isList
      title={t('events.fields.attendees')}
      action={<AppText tone="neutral">{people.length}</AppText>}
    >
      {people.map(({ userId, name, avatarUrl, response }) => (
        <ListRow
          key={userId}
          leading={<PersonAvatar name={name} avatarUrl={avatarUrl} size={32} />}
          title={name}
          trailing={
            <View>
              <StatusChip tone={RESPONSE_TONES[response]} label={t(`events.responses.${response}`)} />
            </View>
          }
        />
      ))}
    </Panel>
  );
}
