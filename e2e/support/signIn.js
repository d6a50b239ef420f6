import { expect } from '@playwright/test';
import { getButton, getField } from './locators.js';

export async function enterCode(page, server, email) {
  await getField(page, 'E-mail or phone number').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
  await getField(page, '6-digit code').fill(server.inbox.getLastCode(email));
}

export async function signInWithCode(page, server, email) {
  await enterCode(page, server, email);
  await getButton(page, 'Sign in').click();
}
