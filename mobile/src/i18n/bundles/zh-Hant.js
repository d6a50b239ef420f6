import { readContexts } from './readContexts';

export function listFiles() {
  return readContexts(
    require.context('../locales/zh-Hant', false, /\.json$/),
    require.context('../../../../rules/locales/zh-Hant', false, /\.json$/),
  );
}
