import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

const UNAVAILABLE_ICONS = { 403: 'lock-outline', 404: 'file-question-outline' };

/** Shows the failure of a useResource, with Retry unless the record is missing or forbidden. */
export function LoadError({ resource: { data, error, reload }, style }) {
  const { t } = useTranslation();
  if (!error) return null;
  if (error.status in UNAVAILABLE_ICONS)
    return <EmptyState icon={UNAVAILABLE_ICONS[error.status]} message={error.message} style={style} />;
  const isShowingLastLoad = data && !error.status;
  return (
    <Notice
      tone={isShowingLastLoad ? 'warning' : 'error'}
      icon={error.status ? undefined : 'cloud-off-outline'}
      message={isShowingLastLoad ? t('common.showingLastLoad') : error.message}
      actionLabel={t('common.retry')}
      onAction={reload}
      style={style}
    />
  );
}
