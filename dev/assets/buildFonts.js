import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import iconv from 'iconv-lite';
import subsetFont from 'subset-font';

// Usage: node dev/assets/buildFonts.js SOURCE_DIRECTORY, which holds the full fonts under the output names.
// Each font is cut to common characters. The system's fonts draw any others.

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets/fonts');

function listRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function decodeRange(encoding, firstCode, lastCode) {
  return listRange(firstCode, lastCode)
    .map((code) => iconv.decode(Buffer.from([code >> 8, code & 0xff]), encoding))
    .join('');
}

const LATIN = String.fromCodePoint(
  ...listRange(0x20, 0x17f),
  ...listRange(0x2000, 0x206f),
  0x20ac,
  0x2192,
  0x2212,
);
const CJK_PUNCTUATION = String.fromCodePoint(
  ...listRange(0x3000, 0x301f),
  ...listRange(0xff01, 0xff5e),
  0xffe5,
);

// The Chinese ranges are level 1, the frequently used characters, of GB 2312 and Big5.
const CHARACTERS_BY_TYPEFACE = {
  Inter: LATIN,
  NotoSansSC: LATIN + CJK_PUNCTUATION + decodeRange('gb2312', 0xb0a1, 0xd7f9),
  NotoSansTC: LATIN + CJK_PUNCTUATION + decodeRange('big5', 0xa440, 0xc67e),
};

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) throw new Error('Usage: node dev/assets/buildFonts.js SOURCE_DIRECTORY');
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [typeface, characters] of Object.entries(CHARACTERS_BY_TYPEFACE)) {
  for (const weight of ['Regular', 'SemiBold']) {
    const fileName = `${typeface}-${weight}.ttf`;
    const font = await readFile(path.join(sourceDirectory, fileName));
    await writeFile(
      path.join(OUTPUT_DIRECTORY, fileName),
      await subsetFont(font, characters, { targetFormat: 'sfnt' }),
    );
  }
}
