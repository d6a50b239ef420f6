import { useTranslation } from 'react-i18next';
import { setExemptMembers } from '../../api/workScheduleApi';
import { useExemptMembers } from '../../attendance/attendanceResources';
import { useSubmit } from '../../data/useSubmit';
import { useEnterprise } from '../../session/sessionStore';
import { PeopleField } from '../people/PeopleField';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { ResourceView } from '../ui/ResourceView';
import { SubmitError } from '../ui/SubmitError';

export function ExemptMembersPanel() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const exemptMembers = useExemptMembers();
  const update = useSubmit((memberIds) => setExemptMembers(enterprise.id, memberIds), {
    onSuccess: exemptMembers.setData,
  });

  return (
    <Panel title={t('shifts.exemptTitle')}>
      <AppText tone="neutral">{t('shifts.exemptHint')}</AppText>
      <SubmitError submission={update} />
      <ResourceView resource={exemptMembers}>
        {({ members }) => (
          <PeopleField
            label={t('shifts.exemptPeople')}
            value={members}
            onChange={(people) => update.submit(people.map(({ userId }) => userId))}
          />
        )}
      </ResourceView>
    </Panel>
  );
}
