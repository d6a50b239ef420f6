import { readFile } from 'node:fs/promises';
import { getButton } from './locators.js';

export const PHOTO_PATH = `${import.meta.dirname}/../../dev/sample/files/pendant-lamps.jpg`;

/** Presses `buttonName`, and answers the file chooser with `file`: a path, or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(file);
}

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
