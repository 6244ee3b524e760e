const { startBackendProcess } = require('./backendProcess');

module.exports = async () => {
  globalThis.stopBackendProcess = await startBackendProcess();
};
