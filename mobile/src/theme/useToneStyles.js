import { createThemedStyles } from './createThemedStyles';

/** Gives a text colour style for each of the theme's tones. */
export const useToneStyles = createThemedStyles(({ tones }) =>
  Object.fromEntries(Object.entries(tones).map(([tone, { color }]) => [tone, { color }])),
);
