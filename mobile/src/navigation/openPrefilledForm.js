import { router } from 'expo-router';

/** Opens the form at `pathname` with the non-empty text of `values` as its parameters. */
export function openPrefilledForm(pathname, values) {
  // useLocalSearchParams decodes a value a second time, which would turn '%20' in a pasted link into a space.
  const entries = Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => [name, encodeURIComponent(value)]);
  router.push({ pathname, params: Object.fromEntries(entries) });
}
