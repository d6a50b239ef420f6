import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { resendInvitation, revokeInvitation } from '../../api/invitationApi';
import { joinDetails } from '../../contacts/directoryEntries';
import { useSentInvitations } from '../../contacts/directoryResources';
import { useSubmit } from '../../data/useSubmit';
import { showInvitationToast } from '../../invitations/invitationToast';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { MenuDialog } from '../ui/MenuDialog';
import { NameAvatar } from '../ui/NameAvatar';
import { ResourceList } from '../ui/ResourceList';
import { StatusTag } from '../ui/StatusTag';
import { SubmitError } from '../ui/SubmitError';

export function SentInvitationList({ searchText }) {
  const { t } = useTranslation();
  const [menuInvitation, setMenuInvitation] = useState(null);
  const invitations = useSentInvitations(searchText);
  const resend = useSubmit(resendInvitation, { onSuccess: showInvitationToast });
  const revocation = useSubmit(revokeInvitation);

  function getChip({ status, mailedAt }) {
    if (status === 'declined') return { label: t('invitations.declined'), tone: 'error' };
    return !mailedAt && { label: t('invitations.notMailed'), tone: 'warning' };
  }

  function renderInvitation(invitation) {
    const { name, email, phone, title, departmentName } = invitation;
    const position = joinDetails(title, departmentName);
    const chip = getChip(invitation);
    return (
      <ListRow
        title={name ?? email ?? phone}
        subtitle={name && (email ?? phone)}
        leading={<NameAvatar name={name} />}
        trailing={<Icon name="dots-vertical" />}
        onPress={() => setMenuInvitation(invitation)}
      >
        {Boolean(position) && <AppText tone="neutral">{position}</AppText>}
        {chip && <StatusTag {...chip} />}
      </ListRow>
    );
  }

  return (
    <>
      <SubmitError submission={resend} style={styles.error} />
      <SubmitError submission={revocation} style={styles.error} />
      <ResourceList
        resource={invitations}
        renderItem={renderInvitation}
        empty={{
          icon: 'email-outline',
          message: t(searchText ? 'contacts.noResults' : 'invitations.empty'),
          actionLabel: t('invitations.byEmail'),
          onAction: () => router.push('/admin/invitation'),
        }}
      />
      {menuInvitation && (
        <MenuDialog
          title={menuInvitation.name ?? menuInvitation.email ?? menuInvitation.phone}
          items={[
            {
              icon: 'email-sync-outline',
              label: t('invitations.resend'),
              onPress: () => resend.submit(menuInvitation.id),
            },
            {
              icon: 'email-remove-outline',
              label: t('invitations.revoke'),
              isDestructive: true,
              onPress: () => revocation.submit(menuInvitation.id),
            },
          ]}
          onClose={() => setMenuInvitation(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
});
