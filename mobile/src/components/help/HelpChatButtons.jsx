import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../feedback/confirmation';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';

export function HelpChatButtons({ chat, actions, onRestart }) {
  const { t } = useTranslation();
  const { isSubmitting } = actions.submission;

  async function confirmEnd() {
    const label = t('help.end');
    if (await confirmAction({ title: label, message: t('help.endWarning'), confirmLabel: label }))
      actions.endChat();
  }

  if (chat.status === 'bot') {
    return (
      <ActionButton
        variant="text"
        icon="face-agent"
        label={t('help.talkToAgent')}
        disabled={isSubmitting}
        onPress={actions.requestAgent}
      />
    );
  }
  if (chat.status === 'ended') {
    return (
      <Row minItemWidth={200}>
        {onRestart && <ActionButton variant="secondary" label={t('help.restart')} onPress={onRestart} />}
        {chat.ticketId && (
          <ActionButton
            label={t('help.viewTicket')}
            onPress={() => router.push(`/tickets/${chat.ticketId}`)}
          />
        )}
      </Row>
    );
  }
  return (
    <Row minItemWidth={140}>
      {chat.viewerSide === 'user' && (
        <ActionButton
          variant="text"
          label={t('help.createTicket')}
          disabled={isSubmitting}
          onPress={actions.requestTicket}
        />
      )}
      <ActionButton variant="text" label={t('help.end')} onPress={confirmEnd} />
    </Row>
  );
}
