// The QR standard asks for a blank margin of four modules.
const QUIET_ZONE = 4;

/** Resolves with the SVG `path` of the dark modules that encode `text`, in a square of `size` units. */
export async function buildQrPath(text) {
  const { create } = await import('qrcode');
  const { modules } = create(text);
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { path, size: modules.size + 2 * QUIET_ZONE };
}
