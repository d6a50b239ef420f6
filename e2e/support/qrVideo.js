import { writeFile } from 'node:fs/promises';
import { toBuffer } from 'qrcode';
import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;

/** Writes a one-frame Y4M video of the QR code for `text`, which Chromium can play as its camera. */
export async function writeQrVideo(filePath, text) {
  const luma = await sharp(await toBuffer(text))
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white', kernel: 'nearest' })
    .extractChannel('red')
    .raw()
    .toBuffer();
  const neutralChroma = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  await writeFile(filePath, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    luma,
    neutralChroma,
  ]);
}
