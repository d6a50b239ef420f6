const { once } = require('node:events');

module.exports = async function stopSampleServer() {
  globalThis.sampleServerProcess.disconnect();
  await once(globalThis.sampleServerProcess, 'exit');
};
