import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { disableInviteCode, replaceInviteCode } from '../../../../src/api/enterpriseApi';
import { ActionButton } from '../../../../src/components/ui/ActionButton';
import { AppText } from '../../../../src/components/ui/AppText';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { useSubmit } from '../../../../src/data/useSubmit';
import { confirmAction } from '../../../../src/feedback/confirmation';
import { showSuccessToast } from '../../../../src/feedback/toasts';
import { storeEnterprise, useEnterprise } from '../../../../src/session/sessionStore';

export default function InviteScreen() {
  const { t } = useTranslation();
  const { id, inviteCode } = useEnterprise();
  const change = useSubmit((changeCode) => changeCode(id), { onSuccess: storeEnterprise });

  async function copyCode() {
    if (await setStringAsync(inviteCode)) showSuccessToast(t('common.copied'));
  }

  async function confirmChange(label, changeCode) {
    if (await confirmAction({ title: label, message: t('invite.changeWarning'), confirmLabel: label }))
      change.submit(changeCode);
  }

  return (
    <Screen title={t('invite.title')}>
      <ScrollContent>
        <Panel title={t('enterprises.inviteCode')}>
          <AppText tone="neutral">{t(inviteCode ? 'invite.hint' : 'invite.disabled')}</AppText>
          <SubmitError submission={change} />
          {inviteCode ? (
            <>
              <AppText selectable variant="displaySmall" style={styles.code}>
                {inviteCode}
              </AppText>
              <ActionButton icon="content-copy" label={t('invite.copy')} onPress={copyCode} />
              <ActionButton
                variant="secondary"
                label={t('invite.replace')}
                onPress={() => confirmChange(t('invite.replace'), replaceInviteCode)}
              />
              <ActionButton
                variant="text"
                isDestructive
                label={t('invite.turnOff')}
                onPress={() => confirmChange(t('invite.turnOff'), disableInviteCode)}
              />
            </>
          ) : (
            <ActionButton
              label={t('invite.turnOn')}
              isBusy={change.isSubmitting}
              onPress={() => change.submit(replaceInviteCode)}
            />
          )}
        </Panel>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: 6 },
});
