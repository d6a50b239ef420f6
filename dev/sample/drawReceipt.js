import sharp from 'sharp';

const LINE_HEIGHT_PX = 44;

/** Resolves with the JPEG of a till receipt for expense `items`. */
export function drawReceipt(shopName, items) {
  const totalCents = items.reduce((total, item) => total + item.amountCents, 0);
  const lines = [...items, { description: 'TOTAL EUR', amountCents: totalCents }].map(
    ({ description, amountCents }, index) => {
      const y = 200 + index * LINE_HEIGHT_PX;
      return `<text x="70" y="${y}">${description}</text>
      <text x="530" y="${y}" text-anchor="end">${(amountCents / 100).toFixed(2)}</text>`;
    },
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="520" font-family="monospace" font-size="20">
    <rect width="600" height="520" fill="#b9a58c"/><rect x="40" y="30" width="520" height="460" fill="#fffdf8"/>
    <text x="300" y="110" font-size="32" text-anchor="middle">${shopName}</text>${lines.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
