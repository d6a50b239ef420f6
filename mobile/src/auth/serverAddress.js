import * as z from 'zod';

const ADDRESS_PATTERN = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/;

/** Returns the origin of a typed or pasted address, HTTPS unless it says otherwise, or null. */
export function parseServerAddress(text) {
  const match = text.normalize('NFKC').replaceAll('。', '.').trim().toLowerCase().match(ADDRESS_PATTERN);
  if (!match) return null;
  const [, protocol = 'https', host, port = ''] = match;
  return `${protocol}://${host}${port}`;
}

export const serverAddressSchema = z.object({
  serverUrl: z.string().transform(parseServerAddress).refine(Boolean, 'auth.invalidServer'),
});
