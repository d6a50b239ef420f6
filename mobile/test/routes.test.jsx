import { fireEvent, screen } from '@testing-library/react-native';
import * as taskApi from '../src/api/taskListApi';
import { renderApp, routes, sampleServer } from './renderApp';

const EXIT_LABEL = /^(Back$|Cancel$|Minimise the call$|Workbench)/;

/** Converts a route's file name to a pattern of the paths that open it. */
function toPathPattern(fileName) {
  const path = fileName.replace(/^\.|\/\([^)]+\)|(\/index)?\.jsx$/g, '').replace(/\[\w+\]/g, '[\\da-f-]+');
  return new RegExp(`^${path || '/'}(\\?|$)`);
}

test('every route has a sample screen', () => {
  const routeFiles = routes.keys().filter((fileName) => !/\/[_+]/.test(fileName));
  const hasScreen = (fileName) => sampleServer.screens.some(({ path }) => toPathPattern(fileName).test(path));
  expect(routeFiles.filter((fileName) => !hasScreen(fileName))).toEqual([]);
});

test.each(sampleServer.screens)(
  '$name renders from its address, with a way out',
  async ({ person, path, expectedText }) => {
    await renderApp({ person, path });
    expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
    if (person) expect(screen.queryAllByRole(/button|tab/, { name: EXIT_LABEL })).not.toHaveLength(0);
  },
);

test('signed out, a link leads to Sign-in', async () => {
  await renderApp({ person: null, path: '/tasks' });
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});

test('a screen that throws has a page with a way back', async () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  const listTasks = jest.spyOn(taskApi, 'listTasks').mockResolvedValue({ items: [null] });
  await renderApp({ person: 'lucas', path: '/tasks' });
  await screen.findByText('Something went wrong');
  listTasks.mockRestore();
  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByText('Hello, Lucas Bernard')).toBeOnTheScreen();
});
