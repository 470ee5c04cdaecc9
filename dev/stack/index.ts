export * from './accounts';
export * from './clients';
export { sql, withConnection } from './database';
export { PUSH_GATEWAY_SECRET, SWEEP_SECRET } from './function-settings';
export * from './people';
export * from './senders/remote';
export { localSupabase } from './state';
export { until } from './until';
