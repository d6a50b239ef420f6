import { onSessionEnd } from '../session/sessionLifecycle';

// The frame outlives the call, because `print()` returns before the dialog closes in some browsers.
let printFrame = null;
onSessionEnd(() => printFrame?.remove());

/** Prints from a hidden frame, because on the web expo-print ignores `html` and prints the app. */
export async function printHtml(html) {
  printFrame?.remove();
  printFrame = document.createElement('iframe');
  printFrame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  printFrame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  printFrame.srcdoc = html;
  await new Promise((resolve) => {
    printFrame.addEventListener('load', resolve);
    document.body.append(printFrame);
  });
  printFrame.contentWindow.print();
}
