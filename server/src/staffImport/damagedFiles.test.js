import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { buildCsv, buildStaffRows, buildWorkbook, editWorkbookPart } from '../../test/staffFiles.js';
import { ApiError } from '../platform/errors.js';
import { assertFileLimits } from './staffFileLimits.js';
import { parseStaffFile } from './staffFileParser.js';

const WORKBOOK = buildWorkbook({ Notes: [['Read me']], Staff: buildStaffRows(3) });
const CSV = Buffer.from(buildCsv(buildStaffRows(3)));

/** Generates functions that replace a stretch of a text. */
const textDamage = fc
  .tuple(
    fc.nat(),
    fc.nat(40),
    fc.oneof(fc.string(), fc.constantFrom('"', '\0', '\n', '\xff\xff\xff\xff', '</row>', '<v>')),
  )
  .map(([position, length, replacement]) => (text) => {
    const start = position % text.length;
    return text.slice(0, start) + replacement + text.slice(start + length);
  });

const damageBytes = (content) =>
  textDamage.map((damage) => Buffer.from(damage(content.toString('latin1')), 'latin1'));

const damagedXml = fc
  .tuple(fc.constantFrom(...Object.keys(unzipSync(WORKBOOK))), textDamage)
  .map(([name, damage]) => editWorkbookPart(WORKBOOK, name, damage));

async function readOrRefuse(content) {
  try {
    await assertFileLimits(content);
    return (await parseStaffFile(content, { country: 'FR' })).rows;
  } catch (error) {
    return error;
  }
}

test.each([
  ['CSV file', damageBytes(CSV)],
  ['archive', damageBytes(WORKBOOK)],
  ['XML part', damagedXml],
])('a damaged %s is read or refused, and never fails unexpectedly', async (_, damagedFile) => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(damagedFile), async (content) => {
      expect(await readOrRefuse(content)).toBeOneOf([expect.any(Array), expect.any(ApiError)]);
    }),
    { seed: 1, numRuns: 100 },
  );
});
