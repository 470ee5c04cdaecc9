const tsx = require('tsx/cjs/api');

module.exports = async () => {
  globalThis.stopStack = await tsx.require('../support/start-stack.ts', module.filename).default();
};
