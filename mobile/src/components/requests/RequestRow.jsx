import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { describeLeavePeriod, describeRequestStatus } from '../../requests/requestText';
import { ListRow } from '../ui/ListRow';
import { PersonAvatar } from '../ui/PersonAvatar';
import { StatusChip } from '../ui/StatusChip';

export function RequestRow({ request, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <ListRow
      title={`${request.requesterName} · ${t(`leaveTypes.${request.subtype}`)}`}
      subtitle={describeLeavePeriod(request, t, formatDate)}
      leading={<PersonAvatar name={request.requesterName} avatarUrl={request.requesterAvatarUrl} />}
      isSelected={isSelected}
      onPress={onPress}
    >
      <StatusChip {...describeRequestStatus(request, t)} />
    </ListRow>
  );
}
