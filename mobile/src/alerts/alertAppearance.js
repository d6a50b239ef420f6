const LEVEL_APPEARANCES = {
  info: { icon: 'information-outline', tone: 'primary' },
  warn: { icon: 'alert-outline', tone: 'warning' },
  critical: { icon: 'alert-octagon-outline', tone: 'error' },
};

export function getAlertAppearance({ level, resolvedAt }) {
  return resolvedAt ? { icon: 'check-circle-outline', tone: 'neutral' } : LEVEL_APPEARANCES[level];
}
