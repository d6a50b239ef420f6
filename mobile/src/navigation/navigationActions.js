import { router } from 'expo-router';
import { storeEnterprise, switchEnterprise } from '../session/sessionStore';

const SIGN_IN_FLOW_PATHS = ['/', '/sign-in', '/enterprises'];

// The deep link that was opened while signed out.
let deferredHref = null;

/** The redirect to Sign-in carries a record's id along as a query, so only the path is compared. */
export function deferHref(href) {
  if (!SIGN_IN_FLOW_PATHS.includes(href.split('?')[0])) deferredHref = href;
}

/** A screen opened by a deep link or a reload may have no history. */
export function goBack(fallbackHref = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Selects the enterprise, then opens its Workbench or the deferred deep link. */
export function enterEnterprise(enterpriseId) {
  switchEnterprise(enterpriseId);
  if (router.canDismiss()) router.dismissAll();
  router.replace(deferredHref ?? '/', { withAnchor: deferredHref !== null });
  deferredHref = null;
}

/** Enters an enterprise that the user has just created or joined. */
export function enterNewEnterprise(enterprise) {
  storeEnterprise(enterprise);
  enterEnterprise(enterprise.id);
}

/** Opens the record of a notification or reminder, in the enterprise that it belongs to. */
export function openRecord({ path, enterpriseId }) {
  if (enterpriseId) switchEnterprise(enterpriseId);
  router.navigate(path);
}
