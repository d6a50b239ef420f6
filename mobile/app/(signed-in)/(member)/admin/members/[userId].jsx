import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormerMemberDetail } from '../../../../../src/components/members/FormerMemberDetail';
import { MemberForm } from '../../../../../src/components/members/MemberForm';
import { ResourceContent } from '../../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../../src/components/ui/Screen';
import { useMember } from '../../../../../src/contacts/directoryResources';

export default function ManageMemberScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams();
  const resource = useMember(userId, { needsFreshData: true });
  return (
    <Screen title={t('members.manage')} subtitle={resource.data?.name}>
      <ResourceContent resource={resource}>
        {(member) =>
          member.status === 'active' ? <MemberForm member={member} /> : <FormerMemberDetail member={member} />
        }
      </ResourceContent>
    </Screen>
  );
}
