import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/httpClient';
import { Notice } from './Notice';

/** Shows the failure of a useSubmit or useServerForm, with Retry where repeating the call can help. */
export function SubmitError({ submission, style }) {
  const { t } = useTranslation();
  const { error, errorMessage, retry } = submission;
  if (!error) return null;
  return (
    <Notice
      tone="error"
      message={errorMessage}
      actionLabel={t('common.retry')}
      onAction={isRefusal(error) ? undefined : retry}
      style={style}
    />
  );
}
