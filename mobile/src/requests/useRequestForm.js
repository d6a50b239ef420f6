import { requestCreateSchema } from '@daybench/rules/requests/requestSchemas';
import { useTranslation } from 'react-i18next';
import { createRequest, submitDraft, updateDraft } from '../api/requestApi';
import { useServerForm } from '../data/useServerForm';
import { useAttachments } from '../files/useAttachments';
import { getNow } from '../session/serverClock';
import { useEnterprise } from '../session/sessionStore';
import { getInitialFormValues, toRequestInput } from './requestFormValues';

/** `form.submit({ status: 'draft' })` saves a draft. `defaults` come from useRequestDefaults. */
export function useRequestForm({ type, defaults, params, onSaved }) {
  const { i18n } = useTranslation();
  const enterprise = useEnterprise();
  const { source, schedule } = defaults;
  const attachments = useAttachments(source?.files);
  const context = { schedule, params, locale: i18n.language, now: getNow() };

  async function saveRequest(fields) {
    const input = { ...fields, attachments: await attachments.getFileIds() };
    if (source?.status !== 'draft') return createRequest(enterprise.id, input);
    return input.status === 'draft' ? updateDraft(source.id, input) : submitDraft(source.id, input);
  }

  const form = useServerForm({
    schema: requestCreateSchema,
    defaultValues: getInitialFormValues(type, defaults, context),
    toInput: (values, options) => ({ ...toRequestInput(values, context), status: options?.status }),
    action: saveRequest,
    onSuccess: onSaved,
  });
  return { form, attachments };
}
