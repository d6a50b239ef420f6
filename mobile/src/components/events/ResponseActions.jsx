import { useTranslation } from 'react-i18next';
import { acceptEvent, declineEvent } from '../../api/eventApi';
import { useSubmit } from '../../data/useSubmit';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';

/** Offers the responses that differ from the viewer's current `response`. */
export function ResponseActions({ event, response }) {
  const { t } = useTranslation();
  const submission = useSubmit((sendResponse) => sendResponse(event.id));
  return (
    <>
      <SubmitError submission={submission} />
      {event.repeat !== null && (
        <AppText variant="bodySmall" tone="neutral">
          {t('events.seriesResponseHint')}
        </AppText>
      )}
      <Row minItemWidth={130}>
        {response !== 'declined' && (
          <ActionButton
            variant="secondary"
            isDestructive
            label={t('events.decline')}
            disabled={submission.isSubmitting}
            onPress={() => submission.submit(declineEvent)}
          />
        )}
        {response !== 'accepted' && (
          <ActionButton
            label={t('events.accept')}
            disabled={submission.isSubmitting}
            onPress={() => submission.submit(acceptEvent)}
          />
        )}
      </Row>
    </>
  );
}
