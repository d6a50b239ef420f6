import { expect as baseExpect } from '@playwright/test';
import { installMediaProbe } from './mediaProbe.js';

// The two have different aspect ratios, by which a test tells which one a tile plays.
const SMALL_CAMERA = { width: 120, height: 120, frameRate: 5 };
const SMALL_SCREEN = { width: { max: 320 }, height: { max: 180 }, frameRate: 5 };

// Without these, Chromium gathers candidates only on the default route, which an isolated network lacks.
export const CALL_PERMISSIONS = ['camera', 'microphone'];

const expect = baseExpect.configure({ timeout: 40_000 });

export const getSwitch = (page, name) => page.getByRole('switch', { name, exact: true });
export const getTile = (page, user) => page.getByRole('group', { name: user.name });
export const listConnections = (page) => page.evaluate(() => window.mediaProbe.listConnections());
export const listLiveTrackKinds = (page) => page.evaluate(() => window.mediaProbe.listLiveTrackKinds());

export function startCall(firm, host, invitees, fields) {
  return host.post(`${firm.path}/meetings`, {
    title: 'Stand-up',
    inviteeIds: invitees.map(({ id }) => id),
    ...fields,
  });
}

export async function openCall(openApp, user, meeting, probeOptions) {
  const page = await openApp(user, { path: 'about:blank', permissions: CALL_PERMISSIONS });
  await page.addInitScript(installMediaProbe, {
    camera: SMALL_CAMERA,
    screen: SMALL_SCREEN,
    ...probeOptions,
  });
  await page.goto(`/meetings/${meeting.id}/call`);
  return page;
}

async function listInboundStreams(page) {
  return (await listConnections(page)).flatMap(({ inboundStreams }) => inboundStreams);
}

/** Lists the inbound streams that decoded frames, and those that played sound, during `durationMs`. */
export async function sampleMediaFlow(page, durationMs) {
  const earlierStreams = await listInboundStreams(page);
  await page.waitForTimeout(durationMs);
  const samples = (await listInboundStreams(page)).map((stream) => {
    const earlier = earlierStreams.find(({ id }) => id === stream.id) ?? stream;
    return {
      frameRate:
        (1000 * (stream.framesDecoded - earlier.framesDecoded)) / (stream.timestamp - earlier.timestamp),
      frameHeight: stream.frameHeight,
      packetRate:
        (1000 * (stream.packetsReceived - earlier.packetsReceived)) / (stream.timestamp - earlier.timestamp),
      audioEnergy: stream.totalAudioEnergy - earlier.totalAudioEnergy,
    };
  });
  return {
    videos: samples.filter(({ frameRate }) => frameRate > 0),
    audios: samples.filter(({ audioEnergy }) => audioEnergy > 1e-6),
  };
}

async function expectStreamCounts(page, expectedCounts) {
  async function countStreams() {
    const { videos, audios } = await sampleMediaFlow(page, 1500);
    return { videoCount: videos.length, audioCount: audios.length };
  }
  await expect.poll(countStreams).toEqual(expectedCounts);
}

/** Each of `pages` decodes the video, and plays the audio, of `remoteCount` others. */
export async function expectMediaFlow(pages, remoteCount) {
  await Promise.all(
    pages.map((page) => expectStreamCounts(page, { videoCount: remoteCount, audioCount: remoteCount })),
  );
}

function getVideoAspectRatio(tile) {
  return tile.locator('video').evaluate((video) => video.videoWidth / video.videoHeight);
}

/** The same checks for every media topology. Resolves with the three pages, still in the call. */
export async function runThreePersonMeeting({ firm, alice, bob, openApp }) {
  const call = await startCall(firm, alice, [bob, firm.admin]);
  const pages = await Promise.all([alice, bob, firm.admin].map((user) => openCall(openApp, user, call)));
  const [alicePage, bobPage] = pages;
  const bobTile = getTile(alicePage, bob);
  await expectMediaFlow(pages, 2);
  await expect.poll(() => getVideoAspectRatio(bobTile)).toBe(1);
  await expect(bobTile).toHaveAccessibleName(/Speaking/);

  await getSwitch(bobPage, 'Mic').click();
  await getSwitch(bobPage, 'Camera').click();
  await expect(bobTile).toHaveAccessibleName(/Muted/);
  await expect(bobTile.locator('video')).toHaveCount(0);
  await expectStreamCounts(alicePage, { videoCount: 1, audioCount: 1 });

  await getSwitch(bobPage, 'Share').click();
  await expect(bobTile).toHaveAccessibleName(/Sharing a screen/);
  await expectStreamCounts(alicePage, { videoCount: 2, audioCount: 1 });
  await expect.poll(() => getVideoAspectRatio(bobTile)).toBeGreaterThan(1.2);
  return pages;
}
