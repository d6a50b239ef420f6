import {
  canCopyRequest,
  canDecideRequest,
  canWithdrawRequest,
  isReimbursable,
} from '@daybench/rules/requests/requestActions';
import { approveRequest, markReimbursed, withdrawRequest } from '../api/requestApi';
import { useSubmit } from '../data/useSubmit';
import { confirmAction } from '../feedback/confirmation';
import { openRecord } from '../navigation/navigationActions';
import { useCurrentUser } from '../session/sessionStore';
import { getPrefilledFormPath } from './requestPaths';
import { describeQuantity } from './requestText';
import { useRequestFormat } from './useRequestFormat';

/** Returns `buttons`, the ActionButton props of a request's footer, and the `submission` that they share. */
export function useMainActions({ request, isAdmin, onChanged, onReject }) {
  const format = useRequestFormat();
  const { t } = format;
  const user = useCurrentUser();
  const submission = useSubmit((sendAction) => sendAction(request.id), { onSuccess: onChanged });
  const isBusy = submission.isSubmitting;
  const approveStep = (requestId) => approveRequest(requestId, { step: request.currentStep });
  const openForm = () =>
    openRecord({ path: getPrefilledFormPath(request), enterpriseId: request.enterpriseId });

  function createConfirmedButton({ label, message, sendAction, variant }) {
    async function onPress() {
      if (await confirmAction({ title: label, message, confirmLabel: label })) submission.submit(sendAction);
    }
    return { label, variant, isBusy, onPress };
  }

  const canDecide = canDecideRequest(request, user.id);
  const buttons = [
    canWithdrawRequest(request, user.id) &&
      createConfirmedButton({
        label: t('requests.withdraw'),
        message: t('requests.withdrawWarning'),
        sendAction: withdrawRequest,
        variant: 'secondary',
      }),
    canDecide && {
      label: t('requests.reject'),
      variant: 'secondary',
      isDestructive: true,
      onPress: onReject,
    },
    canDecide && { label: t('requests.approve'), isBusy, onPress: () => submission.submit(approveStep) },
    isAdmin &&
      isReimbursable(request) &&
      createConfirmedButton({
        label: t('expenses.markReimbursed'),
        message: t('expenses.reimburseWarning', {
          name: request.requesterName,
          amount: describeQuantity(request, format),
        }),
        sendAction: markReimbursed,
      }),
    canCopyRequest(request, user.id) && {
      label: t('requests.copy'),
      icon: 'content-copy',
      onPress: openForm,
    },
    request.status === 'draft' && { label: t('common.edit'), onPress: openForm },
  ];
  return { buttons: buttons.filter(Boolean), submission };
}
