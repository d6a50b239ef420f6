import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnterprise } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { SubscriptionRequestDialog } from './SubscriptionRequestDialog';

/** While a request is pending, it leads an admin to the request and tells anyone else that there is one. */
export function SubscriptionRequestButton({ app }) {
  const { t } = useTranslation();
  const [response, setResponse] = useState(null);
  const isPending = app.status === 'pending';
  const isAdmin = useEnterprise().role === 'admin';
  if (isPending && isAdmin)
    return <ActionButton label={t('market.review')} onPress={() => router.setParams({ view: 'requests' })} />;
  return (
    <>
      {response === 'notice' && isPending && (
        <Notice tone="warning" message={t('errors.subscriptionPending')} />
      )}
      <ActionButton
        variant="secondary"
        label={t('market.request')}
        onPress={() => setResponse(isPending ? 'notice' : 'dialog')}
      />
      {response === 'dialog' && <SubscriptionRequestDialog app={app} onClose={() => setResponse(null)} />}
    </>
  );
}
