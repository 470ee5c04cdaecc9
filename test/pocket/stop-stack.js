module.exports = () => globalThis.stopStack();
