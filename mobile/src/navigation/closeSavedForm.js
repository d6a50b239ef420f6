import { showSuccessToast } from '../feedback/toasts';
import { i18n } from '../i18n/i18n';
import { goBack } from './navigationActions';

export function closeSavedForm() {
  showSuccessToast(i18n.t('common.saved'));
  goBack();
}
