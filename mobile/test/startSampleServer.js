const { fork } = require('node:child_process');

module.exports = async function startSampleServer() {
  const child = fork(require.resolve('./sampleServerProcess.mjs'));
  const description = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The sample server exited with code ${exitCode}`)));
  });
  globalThis.sampleServerProcess = child;
  process.env.SAMPLE_SERVER = JSON.stringify(description);
};
