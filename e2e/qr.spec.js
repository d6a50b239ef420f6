import path from 'node:path';
import { issueQrPayload } from '../server/test/friendships.js';
import { LAUNCH_OPTIONS } from './support/browser.js';
import { chooseFile, downloadFile } from './support/files.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { getButton, getTab, getText } from './support/locators.js';
import { writeQrVideo } from './support/qrVideo.js';

const test = baseTest.extend({
  videoPath: [
    ({}, provide, { project, workerIndex }) =>
      provide(path.join(project.outputDir, `camera-${workerIndex}.y4m`)),
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ videoPath }, provide) =>
      provide({
        ...LAUNCH_OPTIONS,
        args: [...LAUNCH_OPTIONS.args, `--use-file-for-fake-video-capture=${videoPath}`],
      }),
    { scope: 'worker' },
  ],
});

test('Acceptance check 12: QR self-scan', async ({ alice, openApp, videoPath, expectFailedRequest }) => {
  expectFailedRequest(/status of 422/);
  await writeQrVideo(videoPath, await issueQrPayload(alice));
  const page = await openApp(alice, { path: '/me' });
  await getButton(page, 'Scan QR').click();
  await expect(getText(page, "That's you")).toBeVisible();
  expect((await alice.get('/friends')).items).toEqual([]);
});

test("a colleague's saved QR image sends a friend request when the camera is denied", async ({
  alice,
  bob,
  openApp,
}) => {
  const bobPage = await openApp(bob, { path: '/my-qr' });
  await expect(bobPage.getByRole('img', { name: 'My QR' })).toBeVisible();
  const image = await downloadFile(bobPage, 'Save image');

  const page = await openApp(alice, { path: '/me' });
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await getButton(page, 'Scan QR').click();
  await expect(getText(page, /The camera is missing or blocked/)).toBeVisible();
  await chooseFile(page, 'Scan from an image', { ...image, mimeType: 'image/png' });
  await expect(getText(page, 'Request sent')).toBeVisible();

  await bobPage.goto('/contacts');
  await getTab(bobPage, 'Friends').click();
  await getButton(bobPage, /Alice Moreau/).click();
  await getButton(bobPage, 'Accept').click();
  await expect(getButton(bobPage, 'Message')).toBeVisible();
});
