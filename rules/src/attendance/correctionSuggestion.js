/** Returns the `{ at, kind }` of the punch that `day` most likely lacks, or null when nothing is left to correct. */
export function suggestCorrection({ status, missingKind, figures, expected, shift, pendingCorrections }) {
  const isDoubtful = {
    in: status === 'absent' || missingKind === 'in' || (!missingKind && figures.lateMin > 0),
    out: status === 'absent' || missingKind === 'out' || (!missingKind && figures.earlyMin > 0),
  };
  const pendingKinds = pendingCorrections.map((correction) => correction.kind);
  const kind = Object.keys(isDoubtful).find(
    (candidate) => isDoubtful[candidate] && !pendingKinds.includes(candidate),
  );
  if (!kind) return null;
  const { start, end } = expected ?? shift;
  return { kind, at: kind === 'in' ? start : end };
}
