import { getButton } from './locators.js';

export async function pickPeople(page, buttonName, people) {
  await getButton(page, buttonName).click();
  for (const { name } of people) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
}
