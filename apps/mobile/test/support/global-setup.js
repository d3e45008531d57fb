const { fork } = require('node:child_process');
const path = require('node:path');

const SERVER_SCRIPT = path.join(__dirname, '../../../server/test/support/shared-test-server.ts');

module.exports = async function startSharedServer() {
  const serverProcess = fork(SERVER_SCRIPT);
  globalThis.serverProcess = serverProcess;

  const { url, backOfficeApiKey } = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    // Without this rejection, Jest exits with code 0 and runs no test.
    serverProcess.once('exit', (code) =>
      reject(new Error(`The test server exited with code=${code}`)),
    );
  });

  process.env.TEST_SERVER_URL = url;
  process.env.TEST_BACK_OFFICE_API_KEY = backOfficeApiKey;
};
