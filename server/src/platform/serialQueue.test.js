import { expect, test } from 'vitest';
import { runHeavyOperation } from './serialQueue.js';

test('kept resources are released only before work of another kind', async () => {
  const steps = [];
  const releaseParser = () => steps.push('release');
  await runHeavyOperation(() => steps.push('parse'), releaseParser);
  await runHeavyOperation(() => steps.push('parse'), releaseParser);
  await runHeavyOperation(() => steps.push('convert'));
  expect(steps).toEqual(['parse', 'parse', 'release', 'convert']);
});
