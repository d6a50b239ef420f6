import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';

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
          leading={<NameAvatar name={name} avatarUrl={avatarUrl} size={32} />}
          title={name}
          trailing={
            <View>
              <StatusTag tone={RESPONSE_TONES[response]} label={t(`events.responses.${response}`)} />
            </View>
          }
        />
      ))}
    </Panel>
  );
}
