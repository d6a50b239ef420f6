import { closeSavedForm } from '../navigation/closeSavedForm';
import { storeUser } from '../session/sessionStore';

/** Closes a form whose save has answered with the user's new `profile`. */
export function closeProfileForm(profile) {
  storeUser(profile);
  closeSavedForm();
}
