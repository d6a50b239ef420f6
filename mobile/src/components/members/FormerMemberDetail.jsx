import { useTranslation } from 'react-i18next';
import { listHandoverItems, readmitMember } from '../../api/memberApi';
import { useDirectoryResource } from '../../contacts/directoryResources';
import { useSubmit } from '../../data/useSubmit';
import { confirmAction } from '../../feedback/confirmation';
import { useFormatter } from '../../i18n/useFormatter';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { PersonAvatar } from '../ui/PersonAvatar';
import { ResourceView } from '../ui/ResourceView';
import { ScrollContent } from '../ui/ScrollContent';
import { SubmitError } from '../ui/SubmitError';
import { HandoverForm } from './HandoverForm';

export function FormerMemberDetail({ member }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { enterpriseId, userId, name, avatarUrl, leftAt } = member;
  const handover = useDirectoryResource(['handover', userId], () => listHandoverItems(enterpriseId, userId));
  const readmission = useSubmit(() => readmitMember(enterpriseId, userId));

  async function confirmReadmission() {
    const label = t('members.readmit');
    if (
      await confirmAction({
        title: label,
        message: t('members.readmitWarning', { name }),
        confirmLabel: label,
      })
    )
      readmission.submit();
  }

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
          leading={<PersonAvatar name={name} avatarUrl={avatarUrl} />}
        />
        <ListRow
          icon="account-reactivate-outline"
          tone="primary"
          title={t('members.readmit')}
          trailing={null}
          onPress={confirmReadmission}
        />
      </Panel>
      <SubmitError submission={readmission} />
      <ResourceView resource={handover}>{renderHandover}</ResourceView>
    </ScrollContent>
  );
}
