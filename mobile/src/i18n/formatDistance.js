export function formatDistance(meters, t) {
  if (meters < 1000) return t('common.meters', { value: Math.round(meters) });
  return t('common.kilometers', {
    value: meters < 100_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000),
  });
}
