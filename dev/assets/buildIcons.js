import path from 'node:path';
import sharp from 'sharp';

// Draws the app's icons: a sun rising over a bench. Run `node dev/assets/buildIcons.js` after a change.

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../mobile');

function drawMark(sunColor) {
  return `
    <path d="M33 54a17 17 0 0 1 34 0z" fill="${sunColor}"/>
    <path d="M50 23v7M28 32l5 5M72 32l-5 5" stroke="${sunColor}" stroke-width="4.5" stroke-linecap="round"/>
    <path d="M22 61.5h56M33 62l-3 14M67 62l3 14" stroke="#fff" stroke-width="7" stroke-linecap="round"/>`;
}

const drawBadge = (radius) =>
  `<rect width="100" height="100" rx="${radius}" fill="#0f6cbd"/>${drawMark('#ffd166')}`;

const ICONS = [
  { fileName: 'assets/icon.png', size: 1024, markup: drawBadge(0) },
  { fileName: 'assets/logo.png', size: 384, markup: drawBadge(24) },
  { fileName: 'public/icon-192.png', size: 192, markup: drawBadge(0) },
  { fileName: 'public/icon-512.png', size: 512, markup: drawBadge(0) },
  // Android masks an adaptive icon to its middle two thirds.
  {
    fileName: 'assets/adaptive-icon.png',
    size: 1024,
    markup: `<g transform="translate(17 17) scale(.66)">${drawMark('#ffd166')}</g>`,
  },
  {
    fileName: 'assets/notification-icon.png',
    size: 96,
    markup: `<g transform="translate(-20 -20) scale(1.4)">${drawMark('#fff')}</g>`,
  },
];

for (const { fileName, size, markup } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${markup}</svg>`;
  await sharp(Buffer.from(svg)).png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
