import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Files named *.test.jsx render React Native, and run under Jest.
    include: ['{rules,server,adapters,mobile,dev}/**/*.test.js'],
    // The default leaves one core idle, which is half of a small CI machine.
    maxWorkers: '100%',
    testTimeout: 30_000,
    hookTimeout: 30_000,
    // Far from every zone in the tests, so that a dependence on the machine's own zone fails.
    env: { TZ: 'America/Los_Angeles' },
  },
});
