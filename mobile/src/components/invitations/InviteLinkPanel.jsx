import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { copyText } from '../../device/copyText';
import { buildInviteLinks } from '../../invitations/inviteLinks';
import { useQrImageExport } from '../../qr/useQrImageExport';
import { useSessionStore } from '../../session/sessionStore';
import { QrImage } from '../qr/QrImage';
import { ActionButton } from '../ui/ActionButton';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';

export function InviteLinkPanel({ inviteCode }) {
  const { t } = useTranslation();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const [target, setTarget] = useState(Platform.OS === 'web' ? 'browser' : 'app');
  const link = buildInviteLinks(serverUrl, inviteCode)[target];
  const { imageRef, saving } = useQrImageExport('daybench-invite.png');

  return (
    <Panel title={t('invite.linkTitle')}>
      <ChoiceChips
        label={t('invite.opensIn')}
        options={['browser', 'app'].map((value) => ({ value, label: t(`invite.targets.${value}`) }))}
        value={target}
        onChange={setTarget}
      />
      <QrImage ref={imageRef} text={link} label={t('invite.linkTitle')} />
      <SubmitError submission={saving} />
      <Row minItemWidth={180}>
        {Platform.OS !== 'web' && (
          <ActionButton
            variant="secondary"
            icon="share-variant-outline"
            label={t('invite.shareLink')}
            onPress={() => Share.share({ message: link })}
          />
        )}
        <ActionButton
          variant="secondary"
          icon="link-variant"
          label={t('invite.copyLink')}
          onPress={() => copyText(link)}
        />
        <ActionButton
          variant="secondary"
          icon="tray-arrow-down"
          label={t('qr.saveImage')}
          onPress={saving.submit}
        />
      </Row>
    </Panel>
  );
}
