import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { disableInviteCode, replaceInviteCode } from '../../api/enterpriseApi';
import { useServerHealth } from '../../auth/useServerHealth';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { copyText } from '../../device/copyText';
import { storeEnterprise, useEnterprise, useSessionStore } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { MenuButton } from '../ui/MenuButton';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

export function InviteCodePanel() {
  const { t } = useTranslation();
  const { id, inviteCode } = useEnterprise();
  const health = useServerHealth(useSessionStore((state) => state.serverUrl));
  const change = useConfirmedSubmit((changeCode) => changeCode(id), { onSuccess: storeEnterprise });

  function toMenuItem(icon, label, changeCode) {
    const question = { title: label, message: t('invite.changeWarning'), confirmLabel: label };
    return { icon, label, onPress: () => change.confirm(question, changeCode) };
  }

  const menuItems = [
    toMenuItem('refresh', t('invite.replace'), replaceInviteCode),
    toMenuItem('cancel', t('invite.turnOff'), disableInviteCode),
  ];
  return (
    <Panel title={t('enterprises.inviteCode')} action={inviteCode && <MenuButton items={menuItems} />}>
      <AppText tone="neutral">{t(inviteCode ? 'invite.hint' : 'invite.disabled')}</AppText>
      {health.data?.signUpOpen === false && <Notice tone="warning" message={t('invite.signUpClosed')} />}
      <SubmitError submission={change} />
      {inviteCode ? (
        <>
          <AppText selectable variant="displaySmall" style={styles.code}>
            {inviteCode}
          </AppText>
          <ActionButton icon="content-copy" label={t('invite.copy')} onPress={() => copyText(inviteCode)} />
        </>
      ) : (
        <ActionButton
          label={t('invite.turnOn')}
          isBusy={change.isSubmitting}
          onPress={() => change.submit(replaceInviteCode)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: 6 },
});
