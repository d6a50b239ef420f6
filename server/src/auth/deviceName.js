// The first match wins, because a user agent also names the products that it is compatible with.
const CLIENT_PATTERNS = {
  Daybench: /okhttp|CFNetwork/,
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEM_PATTERNS = {
  Android: /Android|okhttp/,
  iOS: /iPhone|iPad|CFNetwork/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** Returns a language-neutral label such as 'Firefox · Windows', or '' for an unknown client. */
export function getDeviceName(userAgent = '') {
  return [CLIENT_PATTERNS, SYSTEM_PATTERNS]
    .map((patterns) => Object.keys(patterns).find((name) => patterns[name].test(userAgent)))
    .filter(Boolean)
    .join(' · ');
}
