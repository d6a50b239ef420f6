import { configDefaults, defineConfig } from 'vitest/config';

// Files named *.test.jsx render React Native, and run under Jest.
const TEST_FILES = ['{rules,server,adapters,mobile,dev}/**/*.test.js'];

// These replace a module or a global. The rest share a process, so that the server is imported once per core.
const ISOLATED_FILES = [
  '{adapters,mobile}/**/*.test.js',
  'server/src/platform/queryPlans.test.js',
  'server/src/realtime/*.test.js',
  'server/test/limits/*.test.js',
];

export default defineConfig({
  test: {
    // The default leaves one core idle, which is half of a small CI machine.
    maxWorkers: '100%',
    testTimeout: 30_000,
    hookTimeout: 30_000,
    // Far from every zone in the tests, so that a dependence on the machine's own zone fails.
    env: { TZ: 'America/Los_Angeles' },
    projects: [
      { extends: true, test: { name: 'isolated', include: ISOLATED_FILES } },
      {
        extends: true,
        test: {
          name: 'shared',
          isolate: false,
          include: TEST_FILES,
          exclude: [...configDefaults.exclude, ...ISOLATED_FILES],
        },
      },
    ],
  },
});
