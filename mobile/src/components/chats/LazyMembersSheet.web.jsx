import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../feedback/toasts';

/** Loads the sheet when it opens, because its animation and gesture libraries are a fifth of the app's code. */
export function LazyMembersSheet(props) {
  const { t } = useTranslation();
  const [sheetModule, setSheetModule] = useState(null);
  const handleLoadError = useEffectEvent(() => {
    showErrorToast(t('common.serverUnreachable'));
    props.onClose();
  });

  useEffect(() => {
    import('./MembersSheet').then(setSheetModule, () => handleLoadError());
  }, []);

  return sheetModule && <sheetModule.MembersSheet {...props} />;
}
