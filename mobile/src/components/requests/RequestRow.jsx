import { StyleSheet } from 'react-native';
import { describeDates, describeQuantity, describeStatus, describeType } from '../../requests/requestText';
import { useRequestFormat } from '../../requests/useRequestFormat';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

export function RequestRow({ request, isSelected, onPress }) {
  const format = useRequestFormat();
  return (
    <ListRow
      title={`${request.requesterName} · ${describeType(request, format)}`}
      subtitle={describeDates(request, format)}
      leading={<NameAvatar name={request.requesterName} avatarUrl={request.requesterAvatarUrl} />}
      trailing={null}
      isSelected={isSelected}
      onPress={onPress}
    >
      {request.type === 'expense' && request.reason !== '' && (
        <AppText tone="neutral" numberOfLines={1}>
          {request.reason}
        </AppText>
      )}
      <Row style={styles.footer}>
        <StatusTag {...describeStatus(request, format)} />
        <AppText variant="titleSmall">{describeQuantity(request, format)}</AppText>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'space-between', marginTop: SPACING.xs },
});
