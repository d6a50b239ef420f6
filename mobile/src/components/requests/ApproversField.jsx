import { MAX_APPROVER_COUNT } from '@daybench/rules/requests/approvalSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { PeopleField } from '../people/PeopleField';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FieldFrame } from '../ui/FieldFrame';
import { NameAvatar } from '../ui/NameAvatar';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

/** `defaults` come from useRequestDefaults, and say whether the requester picks the approvers. */
export function ApproversField({ defaults, label, value, error, onChange }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { approverSource, approvers, suggestedApprovers } = defaults;

  if (approverSource === 'onlyMember') return <Notice message={t('requests.onlyMemberHint')} />;
  if (approverSource === 'rule') {
    return (
      <FieldFrame label={label} hint={t('requests.fixedApproversHint')} error={error}>
        {approvers.map(({ userId, name, avatarUrl }, index) => (
          <Row key={userId} style={styles.approver}>
            <NameAvatar name={name} avatarUrl={avatarUrl} size={32} />
            <AppText variant="bodyLarge" style={styles.name}>{`${index + 1}. ${name}`}</AppText>
          </Row>
        ))}
      </FieldFrame>
    );
  }
  return (
    <View>
      <PeopleField
        isOrdered
        label={label}
        hint={value.length > 1 ? t('requests.approversHint') : undefined}
        addLabel={t(value.length === 0 ? 'requests.chooseApprover' : 'requests.addNextApprover')}
        maxCount={MAX_APPROVER_COUNT}
        excludedIds={[user.id]}
        value={value}
        error={error}
        onChange={onChange}
      />
      {value.length === 0 && (
        <Row>
          {suggestedApprovers.map((approver) => (
            <ActionButton
              key={approver.userId}
              variant="text"
              icon="plus"
              label={approver.name}
              onPress={() => onChange([approver])}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  approver: { marginBottom: SPACING.sm },
  name: { flex: 1 },
});
