/** Parses a typed decimal without digit grouping: full-width digits and a decimal comma are accepted. */
export function parseDecimalInput(text) {
  const normalizedText = text.normalize('NFKC').replace(/\s/g, '').replace(/[,。]/, '.').replace('−', '-');
  if (normalizedText === '') return undefined;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Writes `value`, a number or its text, as a field shows it: in full, and without digit grouping. */
export function formatDecimalInput(value, locale) {
  return String(value).replace('.', locale === 'fr' ? ',' : '.');
}
