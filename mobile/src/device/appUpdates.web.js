import { Workbox } from 'workbox-window';
import { confirmAction } from '../feedback/confirmation';
import { i18n } from '../i18n/i18n';
import { useDeviceStore } from './deviceStore';

/** Registers the service worker. A new version waits for consent, because reloading drops unsaved input. */
export function watchAppUpdates() {
  // Service workers exist only over HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) return;
  const workbox = new Workbox('/service-worker.js');

  workbox.addEventListener('waiting', async () => {
    // Also fires when another tab consents, after which this version's lazy chunks are gone.
    workbox.addEventListener('controlling', () => window.location.reload());
    const question = {
      title: i18n.t('common.updateTitle'),
      message: i18n.t('common.updateMessage'),
      confirmLabel: i18n.t('common.updateNow'),
      cancelLabel: i18n.t('common.later'),
    };
    if (await confirmAction(question)) workbox.messageSkipWaiting();
  });

  // Both calls fail offline. The next start, or return to the foreground, repeats them.
  workbox.register().catch(() => {});
  useDeviceStore.subscribe(({ isForeground }, previous) => {
    if (isForeground && !previous.isForeground) workbox.update().catch(() => {});
  });
}
