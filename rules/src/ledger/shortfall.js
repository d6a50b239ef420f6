/** Returns how much `account` lacks to pay `amountCents`. A free service is payable even past the limit. */
export function getShortfallCents(account, amountCents) {
  if (amountCents === 0) return 0;
  return Math.max(0, amountCents - account.balanceCents - account.creditLimitCents);
}
