import { readContexts } from './readContexts';

export function listFiles() {
  return readContexts(
    require.context('../locales/zh-Hans', false, /\.json$/),
    require.context('../../../../rules/locales/zh-Hans', false, /\.json$/),
  );
}
