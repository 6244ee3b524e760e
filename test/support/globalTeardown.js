module.exports = () => globalThis.stopBackendProcess();
