import { readContexts } from './readContexts';

export function listFiles() {
  return readContexts(
    require.context('../locales/fr', false, /\.json$/),
    require.context('../../../../rules/locales/fr', false, /\.json$/),
  );
}
