const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** Adds what a phone has and the preset lacks: its fetch is a dummy, and supabase-js wants a WebSocket. */
module.exports = class extends PhoneEnvironment {
  constructor(...settings) {
    super(...settings);
    Object.assign(this.global, { nodeFetch: fetch, WebSocket });
  }
};
