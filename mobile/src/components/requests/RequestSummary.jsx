import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import {
  describeQuantity,
  describeStatus,
  describeType,
  listRequestFields,
} from '../../requests/requestText';
import { useRequestFormat } from '../../requests/useRequestFormat';
import { BalanceMeter } from '../allowances/BalanceMeter';
import { AttachmentList } from '../files/AttachmentList';
import { AppText } from '../ui/AppText';
import { DetailItem } from '../ui/DetailItem';
import { NameAvatar } from '../ui/NameAvatar';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

export function RequestSummary({ request }) {
  const format = useRequestFormat();
  return (
    <Panel>
      <Row style={styles.requester}>
        <NameAvatar name={request.requesterName} avatarUrl={request.requesterAvatarUrl} size={44} />
        <View style={styles.names}>
          <AppText role="heading" aria-level={2} variant="titleMedium">
            {request.requesterName}
          </AppText>
          <AppText tone="neutral">{describeType(request, format)}</AppText>
        </View>
      </Row>
      <Row style={styles.headline}>
        <AppText variant="headlineSmall">{describeQuantity(request, format)}</AppText>
        <StatusTag {...describeStatus(request, format)} style={styles.status} />
      </Row>
      <Divider />
      {listRequestFields(request, format).map(([label, value]) => (
        <DetailItem key={label} label={label} value={value} />
      ))}
      {request.files.length > 0 && (
        <DetailItem label={format.t('files.attachments')}>
          <AttachmentList files={request.files} />
        </DetailItem>
      )}
      {request.balances?.map((balance) => (
        <BalanceMeter
          key={balance.year}
          balance={balance}
          year={balance.year}
          requestedDays={balance.requestedDays}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  requester: { gap: 12 },
  names: { flex: 1 },
  headline: { justifyContent: 'space-between' },
  status: { alignSelf: 'center' },
});
