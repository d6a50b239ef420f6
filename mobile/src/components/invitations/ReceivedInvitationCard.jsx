import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { acceptInvitation, declineInvitation } from '../../api/invitationApi';
import { joinDetails } from '../../contacts/directoryEntries';
import { useSubmit } from '../../data/useSubmit';
import { enterNewEnterprise } from '../../navigation/navigationActions';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';

export function ReceivedInvitationCard({ invitation }) {
  const { t } = useTranslation();
  const { id, enterpriseName, inviterName, title, departmentName } = invitation;
  const acceptance = useSubmit(() => acceptInvitation(id), { onSuccess: enterNewEnterprise });
  const refusal = useSubmit(() => declineInvitation(id));
  const position = joinDetails(title, departmentName);

  return (
    <Panel>
      <View style={styles.header}>
        <IconTile icon="email-open-outline" tone="secondary" />
        <View style={styles.texts}>
          <AppText variant="titleMedium">{enterpriseName}</AppText>
          <AppText tone="neutral">{t('invitations.invitedBy', { name: inviterName })}</AppText>
          {Boolean(position) && <AppText tone="neutral">{position}</AppText>}
        </View>
      </View>
      <SubmitError submission={acceptance} />
      <SubmitError submission={refusal} />
      <Row minItemWidth={120}>
        <ActionButton
          variant="secondary"
          label={t('invitations.decline')}
          isBusy={refusal.isSubmitting}
          onPress={refusal.submit}
        />
        <ActionButton
          label={t('invitations.accept')}
          isBusy={acceptance.isSubmitting}
          onPress={acceptance.submit}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
});
