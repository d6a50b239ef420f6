import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** Shows the failure of a useResource, with Retry. */
export function LoadError({ resource, style }) {
  const { t } = useTranslation();
  if (!resource.error) return null;
  const isShowingLastLoad = resource.data && !resource.error.status;
  return (
    <Notice
      tone={isShowingLastLoad ? 'warning' : 'error'}
      icon={resource.error.status ? undefined : 'cloud-off-outline'}
      message={isShowingLastLoad ? t('common.showingLastLoad') : resource.error.message}
      actionLabel={t('common.retry')}
      onAction={resource.reload}
      style={style}
    />
  );
}
