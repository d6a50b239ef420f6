import { getButton, getField } from './locators.js';

export function getMessageRow(page, text) {
  return page.getByRole('listitem').filter({ has: page.getByText(text, { exact: true }) });
}

export function getClockIcon(scope) {
  return scope.getByRole('img', { name: 'Waiting to send' });
}

export async function sendText(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

export async function chooseMessageAction(page, text, actionName) {
  await getMessageRow(page, text).getByText(text, { exact: true }).click();
  await getButton(page.getByRole('dialog'), actionName).click();
}
