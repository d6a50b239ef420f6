import { readContexts } from './readContexts';

export function listFiles() {
  return readContexts(
    require.context('../locales/en', false, /\.json$/),
    require.context('../../../../rules/locales/en', false, /\.json$/),
  );
}
