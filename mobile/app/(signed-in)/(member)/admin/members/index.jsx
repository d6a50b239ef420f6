import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SentInvitationList } from '../../../../../src/components/invitations/SentInvitationList';
import { MemberAdminList } from '../../../../../src/components/members/MemberAdminList';
import { IconAction } from '../../../../../src/components/ui/IconAction';
import { Screen } from '../../../../../src/components/ui/Screen';
import { SearchField } from '../../../../../src/components/ui/SearchField';
import { SegmentedTabs } from '../../../../../src/components/ui/SegmentedTabs';
import { SPACING } from '../../../../../src/theme/tokens';

const VIEWS = ['active', 'invited', 'former'];

export default function MembersScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const view = VIEWS.includes(params.view) ? params.view : 'active';
  const [searchText, setSearchText] = useState('');
  const inviteAction = (
    <IconAction icon="plus" isFilled label={t('invite.title')} onPress={() => router.push('/admin/invite')} />
  );

  return (
    <Screen title={t('members.title')} actions={inviteAction}>
      <SearchField value={searchText} onChange={setSearchText} style={styles.search} />
      <SegmentedTabs
        options={VIEWS.map((value) => ({ value, label: t(`members.views.${value}`) }))}
        value={view}
        onChange={(value) => router.setParams({ view: value })}
      />
      {view === 'invited' ? (
        <SentInvitationList searchText={searchText} />
      ) : (
        <MemberAdminList key={view} isFormer={view === 'former'} searchText={searchText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
});
