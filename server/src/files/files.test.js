import { DAY_MS } from '@daybench/rules/time';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';

const PDF_CONTENT = '%PDF-1.4\n%%EOF\n';

test('a file downloads under its non-ASCII name', async ({ alice }) => {
  const { id } = await alice.uploadFile('发票 été.pdf', PDF_CONTENT);
  const { headers, body } = await alice.send('GET', `/files/${id}`);
  expect(headers.get('Content-Disposition')).toContain(
    `filename*=UTF-8''${encodeURIComponent('发票 été.pdf')}`,
  );
  expect(body.toString()).toBe(PDF_CONTENT);
});

test('HTML named as a picture is served as an opaque attachment', async ({ alice }) => {
  const { id } = await alice.uploadFile('photo.png', '<script>alert(1)</script>');
  const { headers } = await alice.send('GET', `/files/${id}`);
  expect(headers.get('Content-Type')).toBe('application/octet-stream');
  expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
});

test('a photo is stored upright, within 1,600 px and without metadata', async ({ alice }) => {
  const photo = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'red' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 45/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { id } = await alice.uploadFile('receipt.jpg', photo);
  const { width, height, exif } = await sharp(await alice.get(`/files/${id}`)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1600, height: 2400, exif: undefined });
});

test.for([
  ['/files', { name: 'scan.png', type: 'image/png' }],
  ['/files?isPhoto=true', { name: 'scan.jpg', type: 'image/jpeg' }],
])('a small PNG posted to %s is stored as %j', async ([path, expected], { alice }) => {
  const image = await sharp({ create: { width: 40, height: 40, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  const form = new FormData();
  form.append('file', new Blob([image]), 'scan.png');
  expect(await alice.post(path, form)).toMatchObject(expected);
});

test('a truncated photo is refused', async ({ alice }) => {
  const photo = await sharp({ create: { width: 2000, height: 2000, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  await expect(alice.uploadFile('cut.png', photo.subarray(0, 1000))).rejects.toMatchObject({
    code: 'unreadablePhoto',
  });
});

test('only its owner can read an unattached file', async ({ alice, bob }) => {
  const { id } = await alice.uploadFile('note.pdf', PDF_CONTENT);
  await expect(bob.get(`/files/${id}`)).rejects.toMatchObject({ status: 404 });
});

test('a file of exactly 20 MB is accepted', async ({ alice }) => {
  expect(await alice.uploadFile('big.bin', Buffer.alloc(20 * 1024 * 1024))).toMatchObject({
    size: 20 * 1024 * 1024,
  });
});

test('a file over 20 MB is 413', async ({ alice }) => {
  await expect(alice.uploadFile('big.bin', Buffer.alloc(20 * 1024 * 1024 + 1))).rejects.toMatchObject({
    status: 413,
  });
});

test('an upload past the storage quota is refused', async ({ server, alice }) => {
  server.settings.storageQuotaBytes = PDF_CONTENT.length;
  await alice.uploadFile('first.pdf', PDF_CONTENT);
  await expect(alice.uploadFile('second.pdf', PDF_CONTENT)).rejects.toMatchObject({
    code: 'storageQuotaReached',
  });
});

test('a file that stays unattached is deleted after 7 days', async ({ server, alice }) => {
  const { id } = await alice.uploadFile('note.pdf', PDF_CONTENT);
  await server.advanceTime(8 * DAY_MS);
  await expect(alice.get(`/files/${id}`)).rejects.toMatchObject({ status: 404 });
});
