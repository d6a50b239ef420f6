import { useTranslation } from 'react-i18next';
import { readmitMember } from '../../api/memberApi';
import { useHandoverItems } from '../../contacts/directoryResources';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useFormatter } from '../../i18n/useFormatter';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { Panel } from '../ui/Panel';
import { ResourceView } from '../ui/ResourceView';
import { ScrollContent } from '../ui/ScrollContent';
import { SubmitError } from '../ui/SubmitError';
import { HandoverForm } from './HandoverForm';

export function FormerMemberDetail({ member }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { enterpriseId, userId, name, avatarUrl, leftAt } = member;
  const handover = useHandoverItems(userId);
  const readmission = useConfirmedSubmit(() => readmitMember(enterpriseId, userId));

  const question = {
    title: t('members.readmit'),
    message: t('members.readmitWarning', { name }),
    confirmLabel: t('members.readmit'),
    isDestructive: false,
  };

  function renderHandover({ items }) {
    if (items.length === 0) return <EmptyState icon="check-circle-outline" message={t('handover.empty')} />;
    return <HandoverForm member={member} items={items} onChanged={handover.reload} />;
  }

  return (
    <ScrollContent onRefresh={handover.reload}>
      <Panel isList>
        <ListRow
          title={name}
          subtitle={t('members.leftOn', { date: formatInstant(leftAt, 'dateWithYear') })}
          leading={<NameAvatar name={name} avatarUrl={avatarUrl} />}
        />
        <ListRow
          icon="account-reactivate-outline"
          tone="primary"
          title={t('members.readmit')}
          trailing={null}
          onPress={() => readmission.confirm(question)}
        />
      </Panel>
      <SubmitError submission={readmission} />
      <ResourceView resource={handover}>{renderHandover}</ResourceView>
    </ScrollContent>
  );
}
