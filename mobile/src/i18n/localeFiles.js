/** Returns `{ locale, strings }` for every JSON file of the app's and the shared rules' translations. */
export function listLocaleFiles() {
  const contexts = [
    require.context('./locales', true, /\.json$/),
    require.context('../../../rules/locales', true, /\.json$/),
  ];
  return contexts.flatMap((context) =>
    context.keys().map((filePath) => ({ locale: filePath.split('/')[1], strings: context(filePath) })),
  );
}
