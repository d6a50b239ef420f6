/** Parses a typed decimal without digit grouping: full-width digits and a decimal comma are accepted. */
export function parseDecimalInput(text) {
  const normalizedText = text.normalize('NFKC').replace(/\s/g, '').replace(/[,。]/, '.').replace('−', '-');
  if (normalizedText === '') return undefined;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
