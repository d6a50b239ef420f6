import { buildTheme } from './buildTheme';

const MINIMUM_CONTRAST = 4.5;

/** `color` is '#rrggbb' or 'rgb(r, g, b)'. The formula is that of WCAG 2. */
function getLuminance(color) {
  const channels = color.startsWith('#')
    ? color.match(/\w\w/g).map((hex) => parseInt(hex, 16))
    : color.match(/\d+/g);
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])('every %s tone is readable on its tint and on each surface', (colorScheme) => {
  const { colors, tones } = buildTheme(colorScheme, {});
  const pairs = Object.values(tones).flatMap(({ color, tint }) =>
    [tint, colors.page, colors.bar, colors.card, colors.mutedPanel].map((background) => [color, background]),
  );
  expect(pairs.filter((pair) => getContrast(pair) < MINIMUM_CONTRAST)).toEqual([]);
});
