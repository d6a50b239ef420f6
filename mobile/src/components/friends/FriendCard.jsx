import { useTranslation } from 'react-i18next';
import { acceptFriend, removeFriend } from '../../api/friendApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useSubmit } from '../../data/useSubmit';
import { useFriend } from '../../friends/friendResources';
import { getFriendChip, isIncomingRequest } from '../../friends/friendStatus';
import { CardHeader } from '../contacts/CardHeader';
import { PersonActions } from '../contacts/PersonActions';
import { ActionButton } from '../ui/ActionButton';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { ResourceContent } from '../ui/ResourceContent';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';
import { SubmitError } from '../ui/SubmitError';

export function FriendCard({ id, onDeleted }) {
  const { t } = useTranslation();
  const resource = useFriend(id);
  const acceptance = useSubmit(() => acceptFriend(id), { onSuccess: resource.setData });
  const removal = useConfirmedSubmit(() => removeFriend(id), { onSuccess: () => onDeleted() });

  function renderActions(friend) {
    if (friend.status === 'accepted') return <PersonActions person={friend} enterpriseId={null} />;
    const isIncoming = isIncomingRequest(friend);
    return (
      <Row minItemWidth={120}>
        <ActionButton
          variant="secondary"
          label={t(isIncoming ? 'invitations.decline' : 'friends.withdraw')}
          isBusy={removal.isSubmitting}
          onPress={removal.submit}
        />
        {isIncoming && (
          <ActionButton
            label={t('invitations.accept')}
            isBusy={acceptance.isSubmitting}
            onPress={acceptance.submit}
          />
        )}
      </Row>
    );
  }

  function renderCard(friend) {
    const question = {
      title: t('friends.remove'),
      message: t('friends.removeWarning', { name: friend.name }),
      confirmLabel: t('members.confirmRemove'),
    };
    return (
      <ScrollContent onRefresh={resource.reload}>
        <CardHeader name={friend.name} avatarUrl={friend.avatarUrl} chips={[getFriendChip(friend, t)]}>
          {renderActions(friend)}
        </CardHeader>
        {friend.status === 'accepted' && (
          <Panel isList>
            <ListRow
              icon="account-remove-outline"
              tone="error"
              title={t('friends.remove')}
              trailing={null}
              onPress={() => removal.confirm(question)}
            />
          </Panel>
        )}
        <SubmitError submission={acceptance} />
        <SubmitError submission={removal} />
      </ScrollContent>
    );
  }

  return <ResourceContent resource={resource}>{renderCard}</ResourceContent>;
}
