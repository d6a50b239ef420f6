import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { InviteCodePanel } from '../../../../src/components/invitations/InviteCodePanel';
import { InviteLinkPanel } from '../../../../src/components/invitations/InviteLinkPanel';
import { IconTile } from '../../../../src/components/ui/IconTile';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function InviteScreen() {
  const { t } = useTranslation();
  const { inviteCode } = useEnterprise();
  return (
    <Screen title={t('invite.title')}>
      <ScrollContent>
        <Panel isList>
          <ListRow
            leading={<IconTile icon="file-upload-outline" />}
            title={t('staffImport.title')}
            subtitle={t('staffImport.summary')}
            onPress={() => router.push('/admin/import')}
          />
          <ListRow
            leading={<IconTile icon="email-plus-outline" />}
            title={t('invitations.byEmail')}
            onPress={() => router.push('/admin/invitation')}
          />
        </Panel>
        <InviteCodePanel />
        {inviteCode && <InviteLinkPanel inviteCode={inviteCode} />}
      </ScrollContent>
    </Screen>
  );
}
