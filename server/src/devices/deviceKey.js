/** Device names compare without case, accents or character width. Punctuation counts: it separates IP addresses. */
export function toDeviceKey(name) {
  return name.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/\s+/g, ' ').trim();
}
