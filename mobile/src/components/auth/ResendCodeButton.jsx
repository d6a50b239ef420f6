import { CODE_RESEND_SECONDS } from '@daybench/rules/auth/authSchemas';
import { SECOND_MS } from '@daybench/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../data/useSubmit';
import { getNow, useNow } from '../../session/serverClock';
import { ActionButton } from '../ui/ActionButton';
import { SubmitError } from '../ui/SubmitError';

/** Counts down from when it mounts, which is when the first code was sent. */
export function ResendCodeButton({ sendCode }) {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(getNow);
  const elapsedSeconds = Math.max(0, Math.floor((useNow(SECOND_MS) - sentAt) / SECOND_MS));
  const resend = useSubmit(sendCode, { onSuccess: () => setSentAt(getNow()) });
  const seconds = CODE_RESEND_SECONDS - elapsedSeconds;

  return (
    <>
      <SubmitError submission={resend} />
      <ActionButton
        variant="text"
        label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
        disabled={seconds > 0}
        isBusy={resend.isSubmitting}
        onPress={resend.submit}
      />
    </>
  );
}
