import routeNames from '../assets/generated/routeNames.json';
import { createSplitRouteContext } from './splitRouteContext';

// Layouts, Sign-in and the Workbench are in the entry chunk, and all other routes share a second one.
// Expo Router's async routes would keep every module that two routes share ahead of the first screen.
export const routeContext = createSplitRouteContext({
  routeNames,
  entryRoutes: require.context('../app', true, /\/(_layout|sign-in|\(tabs\)\/index)\.jsx$/),
  importAllRoutes: async () => (await import('./allRoutes')).allRoutes,
});
