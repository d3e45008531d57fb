const { once } = require('node:events');

module.exports = async function stopSharedServer() {
  globalThis.serverProcess.disconnect();
  await once(globalThis.serverProcess, 'exit');
};
