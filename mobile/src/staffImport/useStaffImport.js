import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_FILE_MB } from '@daybench/rules/invitations/invitationSchemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallError } from '../api/httpClient';
import { importStaff } from '../api/invitationApi';
import { useSubmit } from '../data/useSubmit';
import { showSuccessToast } from '../feedback/toasts';
import { pickOriginalDocuments } from '../files/filePickers';
import { useEnterprise } from '../session/sessionStore';

/** The steps of a staff import. `source` is `{ file, encoding, sheet }`, and `preview` is how the server reads it. */
export function useStaffImport() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const [source, setSource] = useState(null);
  const [preview, setPreview] = useState(null);

  async function loadPreview(nextSource) {
    setSource(nextSource);
    setPreview(null);
    if (nextSource.file.size > MAX_IMPORT_FILE_BYTES)
      throw new CallError({
        status: 413,
        code: 'fileTooLarge',
        message: t('errors.fileTooLarge', { limit: MAX_IMPORT_FILE_MB }),
      });
    setPreview(await importStaff(enterprise.id, { ...nextSource, dryRun: true }));
  }

  function showInvitations({ newCount }) {
    showSuccessToast(t('staffImport.done', { count: newCount }));
    router.replace('/admin/members?view=invited');
  }

  const reading = useSubmit(loadPreview);
  const saving = useSubmit(() => importStaff(enterprise.id, source), { onSuccess: showInvitations });

  async function chooseFile() {
    const [file] = await pickOriginalDocuments(1);
    if (!file) return;
    saving.clearError();
    reading.submit({ file });
  }

  return {
    source,
    preview,
    reading,
    saving,
    chooseFile,
    changeSource: (changes) => reading.submit({ ...source, ...changes }),
  };
}
