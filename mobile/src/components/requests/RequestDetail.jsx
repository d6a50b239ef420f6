import { canDecideRequest, canWithdrawRequest } from '@daybench/rules/requests/requestActions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { approveRequest, withdrawRequest } from '../../api/requestApi';
import { useSubmit } from '../../data/useSubmit';
import { confirmAction } from '../../feedback/confirmation';
import { useRequest } from '../../requests/requestResources';
import { useCurrentUser } from '../../session/sessionStore';
import { ActionButton } from '../ui/ActionButton';
import { ResourceContent } from '../ui/ResourceContent';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';
import { SubmitError } from '../ui/SubmitError';
import { ApprovalTimeline } from './ApprovalTimeline';
import { RejectDialog } from './RejectDialog';
import { RequestSummary } from './RequestSummary';

export function RequestDetail({ requestId }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const resource = useRequest(requestId);
  const action = useSubmit((sendAction) => sendAction(requestId), { onSuccess: resource.setData });
  const [isRejecting, setIsRejecting] = useState(false);

  async function confirmWithdrawal() {
    const label = t('requests.withdraw');
    if (await confirmAction({ title: label, message: t('requests.withdrawWarning'), confirmLabel: label }))
      action.submit(withdrawRequest);
  }

  function renderFooter(request) {
    const canDecide = canDecideRequest(request, user.id);
    const canWithdraw = canWithdrawRequest(request, user.id);
    if (!canDecide && !canWithdraw && !action.error) return null;
    return (
      <>
        <SubmitError submission={action} />
        {canDecide && (
          <Row minItemWidth={130}>
            <ActionButton
              variant="secondary"
              isDestructive
              label={t('requests.reject')}
              onPress={() => setIsRejecting(true)}
            />
            <ActionButton
              label={t('requests.approve')}
              isBusy={action.isSubmitting}
              onPress={() => action.submit(approveRequest)}
            />
          </Row>
        )}
        {canWithdraw && (
          <ActionButton variant="secondary" label={t('requests.withdraw')} onPress={confirmWithdrawal} />
        )}
      </>
    );
  }

  return (
    <ResourceContent resource={resource}>
      {(request) => (
        <ScrollContent footer={renderFooter(request)} onRefresh={resource.reload}>
          <RequestSummary request={request} />
          <ApprovalTimeline request={request} />
          {isRejecting && (
            <RejectDialog
              requestId={requestId}
              onRejected={resource.setData}
              onClose={() => setIsRejecting(false)}
            />
          )}
        </ScrollContent>
      )}
    </ResourceContent>
  );
}
