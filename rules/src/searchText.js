const LIGATURES = { œ: 'oe', æ: 'ae', ß: 'ss' };

/** Removes case, accents and character width, and turns each run of punctuation into one space. */
export function foldSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[œæß]/g, (ligature) => LIGATURES[ligature])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function compactSearchText(text) {
  return foldSearchText(text).replaceAll(' ', '');
}

/** Builds the text in which the terms from `splitSearchTerms` are matched as substrings. */
export function buildSearchText(values) {
  return values.filter(Boolean).map(compactSearchText).join(' ');
}

export function splitSearchTerms(query) {
  return query.split(/\s+/).map(compactSearchText).filter(Boolean);
}
