/** Limits `text` to `maxLength` code points, of which the last becomes an ellipsis when it is cut. */
export function truncateText(text, maxLength) {
  const codePoints = [...text];
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
