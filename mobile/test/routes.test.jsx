import { screen } from '@testing-library/react-native';
import { renderApp, routes, sampleServer } from './renderApp';

/** Converts a route's file name to a pattern of the paths that open it. */
function toPathPattern(fileName) {
  const path = fileName.replace(/^\.|\/\([^)]+\)|(\/index)?\.jsx$/g, '').replace(/\[\w+\]/g, '[^/]+');
  return new RegExp(`^${path || '/'}(\\?|$)`);
}

test('every route has a sample screen', () => {
  const routeFiles = routes.keys().filter((fileName) => !/\/[_+]/.test(fileName));
  const hasScreen = (fileName) => sampleServer.screens.some(({ path }) => toPathPattern(fileName).test(path));
  expect(routeFiles.filter((fileName) => !hasScreen(fileName))).toEqual([]);
});

test.each(sampleServer.screens)('$name renders', async ({ person, path, expectedText }) => {
  await renderApp({ person, path });
  expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
});
