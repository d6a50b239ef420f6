import { punchCreateSchema } from '@daybench/rules/attendance/attendanceSchemas';
import { HOUR_MS, toEpochMs, toIso } from '@daybench/rules/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createPunch } from '../api/attendanceApi';
import { CallError, isRefusal } from '../api/httpClient';
import { createRandomId } from '../api/randomId';
import { useServerForm } from '../data/useServerForm';
import { showSuccessToast } from '../feedback/toasts';
import { goBack } from '../navigation/navigationActions';
import { getNow } from '../session/serverClock';
import { useEnterprise } from '../session/sessionStore';
import { addFailedPunch } from './failedPunchStore';
import { describePunch } from './punchVerdict';

// On a screen left open for longer, Submit means a new punch.
const RETRY_WINDOW_MS = 2 * HOUR_MS;

const formSchema = punchCreateSchema.pick({ kind: true, note: true });

/** A retry keeps the `clientId` of `failedAttempt`, which the server may have stored without its answer arriving. */
function resolveAttempt(failedAttempt, kind) {
  const isRetry = failedAttempt?.kind === kind && getNow() - toEpochMs(failedAttempt.at) < RETRY_WINDOW_MS;
  return isRetry ? failedAttempt : { clientId: createRandomId(), at: toIso(getNow()), kind };
}

/** `defaultKind` is undefined until the work day has loaded, and the server's default then applies. */
export function usePunchForm({ defaultKind, updatePosition }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const [failedAttempt, setFailedAttempt] = useState(null);
  // A stored punch whose answer was lost switches `defaultKind`, which a retry must not follow.
  const resolveKind = (chosenKind) => chosenKind ?? failedAttempt?.kind ?? defaultKind;

  async function sendPunch({ kind: chosenKind, note }) {
    const { status, lat, lng } = await updatePosition();
    if (status !== 'located') throw new CallError({ status: 422, message: t('punch.positionRequired') });
    const kind = resolveKind(chosenKind);
    const attempt = resolveAttempt(failedAttempt, kind ?? 'in');
    try {
      return await createPunch(enterprise.id, { kind, note, lat, lng, clientId: attempt.clientId });
    } catch (error) {
      if (!isRefusal(error)) {
        setFailedAttempt(attempt);
        await addFailedPunch(enterprise.id, attempt);
      }
      throw error;
    }
  }

  function handlePunched(punch) {
    showSuccessToast(`${t(`punch.recorded.${punch.kind}`)} · ${describePunch(punch, t).label}`);
    goBack();
  }

  const form = useServerForm({
    schema: formSchema,
    defaultValues: { note: '' },
    action: sendPunch,
    onSuccess: handlePunched,
  });
  const [chosenKind, note] = useWatch({ control: form.control, name: ['kind', 'note'] });
  return { form, kind: resolveKind(chosenKind), hasNote: note.trim() !== '' };
}
