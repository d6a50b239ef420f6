const formatDays = (value, t) => t('attendance.units.days', { value });
const formatCount = (value, t) => t('attendance.units.count', { value });
const formatHours = (value, t) => t('attendance.units.hours', { value });
const formatMinutesAsHours = (minutes, t) => formatHours(Math.round(minutes / 6) / 10, t);

const FIGURE_STYLES = {
  presentDays: { tone: 'success', formatValue: formatDays },
  leaveDays: { tone: 'primary', formatValue: formatDays },
  absentDays: { tone: 'error', formatValue: formatDays },
  lateCount: { tone: 'warning', formatValue: formatCount, minutesFigure: 'lateMin' },
  earlyCount: { tone: 'warning', formatValue: formatCount, minutesFigure: 'earlyMin' },
  missingCount: { tone: 'error', formatValue: formatCount },
  fieldCount: { tone: 'secondary', formatValue: formatDays },
  overtimeHours: { tone: 'secondary', formatValue: formatHours },
  workedMin: { formatValue: formatMinutesAsHours },
};

export const DISPLAYED_FIGURES = Object.keys(FIGURE_STYLES);

/** Returns `{ name, label, text, detail, tone, isZero }` for each displayed figure of `figures`. */
export function describeFigures(figures, t) {
  return Object.entries(FIGURE_STYLES).map(([name, { tone, formatValue, minutesFigure }]) => {
    const isZero = figures[name] === 0;
    return {
      name,
      isZero,
      label: t(`attendance.figures.${name}`),
      text: formatValue(figures[name], t),
      detail:
        minutesFigure && !isZero ? t('attendance.units.minutes', { value: figures[minutesFigure] }) : null,
      tone: isZero ? 'neutral' : tone,
    };
  });
}

/** Formats a result of `describeFigures` as 'Late 2 · 14 min'. */
export function formatFigure({ label, text, detail }) {
  return [`${label} ${text}`, detail].filter(Boolean).join(' · ');
}
